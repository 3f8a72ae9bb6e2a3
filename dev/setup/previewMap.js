import { Router } from 'express';
import { loadBaseMap } from '../map/baseMap.js';

export function setUpPreviewMap() {
  let baseMapPromise;
  const router = Router().get('/dev/base-map', async (_req, res) => {
    baseMapPromise ??= loadBaseMap();
    res.json(await baseMapPromise);
  });
  return { router };
}
