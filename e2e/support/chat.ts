import type { Page, WebSocketRoute } from '@playwright/test';

import { pickFiles, type TestFile } from './media';
import { createApiClient, type EmployeeRow } from './server';

/** Creates a group through the API. `sendText` posts to it as `creator`. */
export async function createGroup(
  creator: EmployeeRow,
  members: EmployeeRow[],
  name = 'Sales team',
) {
  const callApi = await createApiClient(creator);
  const { id } = await callApi('POST', '/channels', {
    name,
    memberIds: members.map((member) => member.id),
  });
  return {
    id,
    path: `/chat/${id}`,
    sendText: (text: string) => callApi('POST', '/messages', { channelId: id, text }),
  };
}

export const getMessageInput = (page: Page) => page.getByRole('textbox', { name: 'Message' });

export async function sendText(page: Page, text: string): Promise<void> {
  await getMessageInput(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function sendFile(page: Page, source: string, file: TestFile): Promise<void> {
  await page.getByRole('button', { name: 'Attach' }).click();
  await pickFiles(page.getByRole('button', { name: source }), file);
}

/** Call before the page loads. The returned function cuts or restores the socket, and not HTTP. */
export async function interceptSocket(
  page: Page,
): Promise<(isAvailable: boolean) => Promise<void>> {
  let isBlocked = false;
  let currentSocket: WebSocketRoute | undefined;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    currentSocket = socket;
    // An invalid packet fails the attempt at once, where a clean close would wait for its timeout.
    if (isBlocked) socket.send('invalid');
    else socket.connectToServer();
  });
  return async (isAvailable) => {
    isBlocked = !isAvailable;
    if (isBlocked) await currentSocket?.close();
  };
}
