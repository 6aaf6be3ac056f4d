export const COMPRESSION_LEVELS = ['low', 'medium', 'high'] as const;

export type CompressionLevel = (typeof COMPRESSION_LEVELS)[number];

export const LEVEL_SETTINGS: Record<CompressionLevel, { jpegQuality: number; maxDpi: number }> = {
  low: { jpegQuality: 0.8, maxDpi: 200 },
  medium: { jpegQuality: 0.6, maxDpi: 150 },
  high: { jpegQuality: 0.4, maxDpi: 100 },
};
