import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type FileSystem, writeOrDiscard } from '../services/fileSystem';
import { reportBackgroundError } from './backgroundErrors';
import type { Connection } from './database/connection';
import { deleteRows, replaceRows } from './database/statements';
import type { Signature } from './model';

const PNG_PREFIX = 'signature-';

export interface NewSignature extends Pick<Signature, 'strokes' | 'colour'> {
  png: Uint8Array;
}

export interface SignatureStore {
  /** Newest first. */
  readonly state: StoreApi<readonly Signature[]>;
  getPngUri(signature: Signature): string;
  add(newSignature: NewSignature): Promise<Signature>;
  delete(signatureId: string): Promise<void>;
}

type SignatureRow = Omit<Signature, 'strokes'> & { strokes: string };

/** SQLite has no checksums, so it returns corrupt text as it is. Such a row gives no signature. */
function parseRow(row: SignatureRow): Signature[] {
  try {
    return [{ ...row, strokes: JSON.parse(row.strokes) as Signature['strokes'] }];
  } catch (error) {
    reportBackgroundError(error);
    return [];
  }
}

export async function createSignatureStore(
  connection: Connection,
  fileSystem: FileSystem,
): Promise<SignatureStore> {
  const rows = await connection.query<SignatureRow>(
    'SELECT * FROM signatures ORDER BY createdAt DESC',
  );
  const state = createStore<readonly Signature[]>(() => rows.flatMap(parseRow));
  const getPngUri = ({ pngPath }: Signature) => fileSystem.getUri('private', pngPath);

  // The image is written before its row and deleted after it, so a crash can only orphan an image.
  for (const { name, uri } of await fileSystem.listFiles('private')) {
    const isOrphan = name.startsWith(PNG_PREFIX) && !rows.some(({ pngPath }) => pngPath === name);
    if (isOrphan) await fileSystem.delete(uri);
  }

  return {
    state,
    getPngUri,
    async add({ strokes, colour, png }) {
      const id = createUuid();
      const pngPath = `${PNG_PREFIX}${id}.png`;
      const signature = { id, strokes, colour, pngPath, createdAt: Date.now() };
      const row = { ...signature, strokes: JSON.stringify(strokes) };
      await writeOrDiscard(fileSystem, getPngUri(signature), async () => {
        await fileSystem.writeBytes(getPngUri(signature), png);
        await connection.write((database) => replaceRows(database, 'signatures', [row]));
      });
      state.setState([signature, ...state.getState()], true);
      return signature;
    },
    async delete(signatureId) {
      const signature = state.getState().find(({ id }) => id === signatureId);
      if (!signature) return;
      await connection.write((database) => deleteRows(database, 'signatures', 'id', [signatureId]));
      const otherSignatures = state.getState().filter(({ id }) => id !== signatureId);
      state.setState(otherSignatures, true);
      await fileSystem.delete(getPngUri(signature));
    },
  };
}
