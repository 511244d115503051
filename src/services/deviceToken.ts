import type { DeviceToken } from '@/device/push';

import { readAccountValue, removeAccountValue, writeAccountValue } from './accountStorage';
import { registerDeviceToken } from './generated/sdk.gen';

const POSTED_TOKEN_NAME = 'postedDeviceToken';

/** Makes no request when this sign-in has already posted the same token. */
export async function postDeviceTokenOnce(deviceToken: DeviceToken): Promise<void> {
  if ((await readAccountValue<string>(POSTED_TOKEN_NAME)) === deviceToken.token) return;
  await registerDeviceToken({ body: deviceToken });
  await writeAccountValue(POSTED_TOKEN_NAME, deviceToken.token);
}

/** A token belongs to one sign-in, so each sign-in has to post it again. */
export function forgetPostedDeviceToken(): Promise<void> {
  return removeAccountValue(POSTED_TOKEN_NAME);
}
