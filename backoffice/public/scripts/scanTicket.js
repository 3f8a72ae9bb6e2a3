import QrScanner from '/admin/vendor/qr-scanner/qr-scanner.min.js';

const SCAN_OPTIONS = { returnDetailedScanResult: true };

const payloadField = document.getElementById('payload');
const errorNotice = document.getElementById('scan-error');
const camera = document.getElementById('camera');
const cameraButton = document.getElementById('camera-button');
const imageInput = document.getElementById('image-input');

let scanner = null;

function submitPayload({ data }) {
  stopCamera();
  payloadField.value = data;
  payloadField.form.requestSubmit();
}

function showError(message) {
  errorNotice.textContent = message;
  errorNotice.hidden = false;
}

function stopCamera() {
  scanner?.destroy();
  scanner = null;
  camera.hidden = true;
  cameraButton.ariaPressed = 'false';
}

async function startCamera() {
  errorNotice.hidden = true;
  camera.hidden = false;
  cameraButton.ariaPressed = 'true';
  scanner = new QrScanner(camera.querySelector('video'), submitPayload, SCAN_OPTIONS);
  try {
    await scanner.start();
  } catch {
    stopCamera();
    showError('The camera is not available. Allow it in the browser, or paste the text.');
  }
}

async function readImage() {
  const [file] = imageInput.files;
  if (!file) return;
  try {
    submitPayload(await QrScanner.scanImage(await createImageBitmap(file), SCAN_OPTIONS));
  } catch {
    showError('No QR code was found in that image.');
  }
}

cameraButton.addEventListener('click', () => (scanner ? stopCamera() : startCamera()));
document.getElementById('image-button').addEventListener('click', () => imageInput.click());
imageInput.addEventListener('change', readImage);
