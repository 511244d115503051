/**
 * The documents that open offline. Each is a file, because a body can outgrow the query cache; a
 * small index lists those whose copy is complete.
 */
import { readAccountValue, writeAccountValue } from '@/services/accountStorage';
import type { AppServices } from '@/services/appServices';
import type { Document } from '@/services/generated/types.gen';
import { downloadMedia, removeOfflineMedia } from '@/services/mediaFiles';

const INDEX_NAME = 'savedDocuments';

export type SavedDocument = Omit<Document, 'bodyMd'>;

const getPath = (id: string) => `handbook/${encodeURIComponent(id)}.json`;

function listMediaUrls({ fileUrl, imageUrls }: SavedDocument): string[] {
  return fileUrl ? [fileUrl] : imageUrls;
}

export async function listSavedDocuments(): Promise<SavedDocument[]> {
  return (await readAccountValue<SavedDocument[]>(INDEX_NAME)) ?? [];
}

export async function readSavedDocument(
  { device }: AppServices,
  id: string,
): Promise<Document | null> {
  const entry = (await listSavedDocuments()).find((candidate) => candidate.id === id);
  const text = entry && (await device.files.readText(getPath(id)));
  return text ? (JSON.parse(text) as Document) : null;
}

/** Stores the index, then deletes the PDFs and images that only the earlier index referred to. */
async function replaceIndex(services: AppServices, entries: SavedDocument[]): Promise<void> {
  const previousUrls = (await listSavedDocuments()).flatMap(listMediaUrls);
  const currentUrls = entries.flatMap(listMediaUrls);
  await writeAccountValue(INDEX_NAME, entries);
  for (const url of previousUrls) {
    if (!currentUrls.includes(url)) await removeOfflineMedia(services, url);
  }
}

/** An earlier version stays readable until the whole of this one is on the phone. */
export async function saveDocument(services: AppServices, document: Document): Promise<void> {
  const { bodyMd: _bodyMd, ...entry } = document;
  const { credentials } = services.session;
  for (const url of listMediaUrls(entry)) {
    await downloadMedia(services, url, { isKeptOffline: true });
  }
  // Sign-out may have cleared the phone in the meantime.
  if (!credentials || services.session.credentials !== credentials) return;
  await services.device.files.writeText(getPath(entry.id), JSON.stringify(document));
  const otherEntries = (await listSavedDocuments()).filter(({ id }) => id !== entry.id);
  await replaceIndex(services, [...otherEntries, entry]);
}

export async function removeSavedDocuments(
  services: AppServices,
  isRemoved: (id: string) => boolean,
): Promise<void> {
  const entries = await listSavedDocuments();
  const removedEntries = entries.filter(({ id }) => isRemoved(id));
  if (removedEntries.length === 0) return;
  await replaceIndex(
    services,
    entries.filter(({ id }) => !isRemoved(id)),
  );
  for (const { id } of removedEntries) await services.device.files.deleteFile(getPath(id));
}
