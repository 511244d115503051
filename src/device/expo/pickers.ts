import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PickedFile, PickerService, PickRefusal, PickRequest, PickResult } from '../pickers';
import { hasErrorCode } from './errors';
import { deleteIfExists, prepareFile } from './storagePaths';

const PICKED_DIRECTORY = 'picked';
const PICKED_FILE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;
// The manipulator decodes the whole bitmap, at 4 bytes a pixel. The server has the same limit.
const MAX_PIXEL_COUNT = 64_000_000;
const IOS_DISMISSAL_MS = 700;
const CAMERA_DENIED: PickResult = { files: [], refusals: ['camera_denied'] };

/** A picker's output in the cache directory. Only the image picker reports dimensions. */
type Asset = Omit<PickedFile, 'path' | 'sizeBytes'> & { uri: string };

async function pickImages({ source, limit, isSquareCrop = false }: PickRequest): Promise<Asset[]> {
  const options: ImagePickerOptions = {
    mediaTypes: 'images',
    // Below 1, Android's picker re-encodes a GIF and loses its animation.
    quality: 1,
    allowsEditing: isSquareCrop,
    aspect: [1, 1],
  };
  const { assets } =
    source === 'camera'
      ? await launchCameraAsync(options)
      : await launchImageLibraryAsync({
          ...options,
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit,
          orderedSelection: true,
        });
  return (assets ?? []).map(({ uri, fileName, mimeType, width, height }) => ({
    uri,
    name: fileName ?? 'photo.jpg',
    mimeType: mimeType ?? 'image/jpeg',
    width,
    height,
  }));
}

async function pickDocuments({ source, limit }: PickRequest): Promise<Asset[]> {
  const { assets } = await getDocumentAsync({
    type: source === 'pdf' ? 'application/pdf' : '*/*',
    multiple: limit > 1,
  });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    name,
    mimeType: mimeType ?? 'application/octet-stream',
    width: null,
    height: null,
  }));
}

function needsEncoding({ mimeType, width }: Asset, { isSquareCrop }: PickRequest): boolean {
  // iOS crops a GIF into a GIF, which cannot be a profile photo.
  if (isSquareCrop) return true;
  // The server resizes an image that is picked as a document, but it cannot decode HEIC.
  return width === null ? /^image\/hei[cf]/.test(mimeType) : mimeType !== 'image/gif';
}

async function encodePhoto(asset: Asset): Promise<Asset> {
  const context = ImageManipulator.manipulate(asset.uri);
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_EDGE_PIXELS) {
    const longerEdge = original.width >= original.height ? 'width' : 'height';
    context.resize({ [longerEdge]: MAX_EDGE_PIXELS });
  }
  const resized = await context.renderAsync();
  // JPEG would turn transparent pixels black. The server flattens a PNG on white.
  const isPng = asset.mimeType === 'image/png';
  const { uri, width, height } = await resized.saveAsync({
    format: isPng ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  [context, original, resized].forEach((nativeObject) => nativeObject.release());
  const name = `${asset.name.replace(/\.\w+$/, '')}.${isPng ? 'png' : 'jpg'}`;
  return { uri, name, mimeType: isPng ? 'image/png' : 'image/jpeg', width, height };
}

/** Deletes the copies of forms that were submitted or abandoned long ago. */
function deleteExpiredFiles(newFile: File): void {
  const cutoff = Date.now() - PICKED_FILE_LIFETIME_MS;
  for (const file of newFile.parentDirectory.list()) {
    if (Number.parseInt(file.name, 10) < cutoff) file.delete();
  }
}

async function storeAsset({ uri, ...description }: Asset): Promise<PickedFile> {
  // The name starts with the time because a copy keeps the modification time of its original.
  const path = `${PICKED_DIRECTORY}/${Date.now()}-${randomUUID()}`;
  const file = prepareFile(path);
  deleteExpiredFiles(file);
  await new File(uri).move(file);
  return { ...description, path, sizeBytes: file.size };
}

async function importAsset(asset: Asset, request: PickRequest): Promise<PickedFile | PickRefusal> {
  try {
    if ((asset.width ?? 0) * (asset.height ?? 0) > MAX_PIXEL_COUNT) return 'image_too_large';
    return await storeAsset(needsEncoding(asset, request) ? await encodePhoto(asset) : asset);
  } catch {
    return 'file_damaged';
  } finally {
    // The picker's copy still has its GPS data. A content: URI would be the user's own file.
    if (asset.uri.startsWith('file:')) deleteIfExists(new File(asset.uri));
  }
}

async function importAssets(assets: Asset[], request: PickRequest): Promise<PickResult> {
  const result: PickResult = { files: [], refusals: [] };
  // One at a time, so that only one full-size bitmap is in memory.
  for (const asset of assets) {
    const outcome = await importAsset(asset, request);
    if (typeof outcome === 'string') result.refusals.push(outcome);
    else result.files.push(outcome);
  }
  return result;
}

/**
 * iOS returns the result as the picker starts to slide away, and reports no end of that transition.
 * UIKit ignores the dismissal of a modal during it, which would leave the screen blocked.
 */
async function waitForDismissal(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));
}

export const expoPickers: PickerService = {
  async pickFiles(request) {
    if (request.source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return CAMERA_DENIED;
    }
    const isDocument = request.source === 'pdf' || request.source === 'file';
    try {
      const assets = await (isDocument ? pickDocuments(request) : pickImages(request));
      const [result] = await Promise.all([importAssets(assets, request), waitForDismissal()]);
      return result;
    } catch (error) {
      // On Android 7 to 9, opening the camera also asks for the storage permission.
      if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return CAMERA_DENIED;
      await waitForDismissal();
      throw error;
    }
  },
};
