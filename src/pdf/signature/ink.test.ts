import fc from 'fast-check';

import { formatPdfPath, formatSvgPath, traceInk } from './ink';

const coordinate = fc.integer({ min: 0, max: 400 });
const stroke = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 });
const strokes = fc.array(stroke, { minLength: 1, maxLength: 3 });

test('a tap leaves a dot', () => {
  const { bounds } = traceInk([[{ x: 50, y: 50 }]]);

  expect(bounds.width).toBeGreaterThan(2);
  expect(bounds.width).toBeLessThan(8);
  expect(bounds.height).toBeCloseTo(bounds.width, 0);
});

test('a signature without points is rejected', () => {
  expect(() => traceInk([[]])).toThrow('at least one point');
});

test('any strokes give closed outlines with a finite area', () => {
  fc.assert(
    fc.property(strokes, (input) => {
      const { outlines, bounds } = traceInk(input);

      for (const { start, curves } of outlines) expect(curves.at(-1)[2]).toEqual(start);
      expect(bounds.width * bounds.height).toBeGreaterThan(0);
      expect(bounds.width * bounds.height).toBeLessThan(420 * 420);
    }),
  );
});

test('the SVG path and the PDF path have the same coordinates', () => {
  const getNumbers = (path) => path.match(/-?[\d.]+/g).join();
  fc.assert(
    fc.property(stroke, (input) => {
      const [outline] = traceInk([input]).outlines;

      expect(getNumbers(formatPdfPath(outline))).toBe(getNumbers(formatSvgPath(outline)));
    }),
  );
});
