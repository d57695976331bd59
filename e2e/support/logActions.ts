import {expect} from '@playwright/test';
import sharp from 'sharp';
import type {Device} from './Device';

/** Returns an image that is larger than the app uploads. */
export function buildJpeg(color = 'olive') {
  return sharp({
    create: {width: 3000, height: 1500, channels: 3, background: color},
  })
    .jpeg()
    .toBuffer();
}

export async function pickPhotos(device: Device, buffers: Buffer[]) {
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.getButton('Choose from library').click();
  await (
    await fileChooser
  ).setFiles(
    buffers.map(buffer => ({
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
}

export async function openEditor(device: Device) {
  await device.getPin('Stand 1').click();
  await device.getButton('Log hunt').click();
}

export async function saveLog(device: Device) {
  await device.getButton('Save log').click();
  await expect(device.getButton('Save log')).toBeHidden();
}

export async function openLog(device: Device, summary: RegExp) {
  await device.openTab('Logs');
  await device.getButton(summary).click();
}
