export const scannerText = {
  title: 'Scan VIN',
  aimTitle: 'Frame the VIN plate or door sticker',
  aimMessage: 'A barcode scans by itself. For text, take a photo.',
  reading: 'Reading the photo…',
  takePhoto: 'Take photo',
  choosePhoto: 'Choose a photo',
  gallery: 'Photo',
  torch: 'Flashlight',
  typeVin: 'Type the VIN',
  typeMessage: 'It is at the base of the windshield and on the driver’s door jamb.',
  useCamera: 'Use the camera',

  formatCandidateCount: (count: number): string => `${count} VINs found`,
  pickCandidate: 'Pick the one to look up.',
  notFoundTitle: 'No VIN found',
  notFoundMessage: 'Move closer, hold steady and keep glare off the VIN.',
  nearMissMessage: 'This is the closest reading. Check each character against the vehicle.',
  failedTitle: 'That photo could not be read',
  failedMessage: 'Take or choose another photo, or type the VIN.',

  deniedTitle: 'Camera access is off',
  deniedMessage:
    'Laneworth needs the camera to read a VIN plate or sticker. The picture is read on this phone and is not kept.',
  allowCamera: 'Allow camera',
  openSettings: 'Open Settings',
  unavailableTitle: 'The camera did not start',
  unavailableMessage: 'Close any other app that is using it, or enter the VIN another way.',
} as const;
