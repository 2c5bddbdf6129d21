/** Returns a NewFile, as the camera and the encoder produce it. */
export async function takePhoto(device, photoOptions?) {
  device.queuePhoto(photoOptions);
  const [uri] = await device.services.imageLibrary.pickImages(1);
  return { uri, contentType: 'image/jpeg' };
}

/** Does what the schedulers do after an edit. */
export async function syncAndUpload(client) {
  await client.runSync();
  return client.runUploads();
}
