import {PHOTO_LIMIT_BYTES, PHOTO_LIMIT_MB} from '@tablemoot/rules/photos';
import {api, ApiError} from './api';

export async function uploadPhoto(file) {
  // The server hangs up on a file this large, which would look like being offline.
  if (file.byteLength > PHOTO_LIMIT_BYTES) {
    throw new ApiError({
      status: 413,
      code: 'too_large',
      message: `A photo can be at most ${PHOTO_LIMIT_MB} MB.`,
    });
  }
  return api.put('/me/photo', file, {
    'Content-Type': 'application/octet-stream',
  });
}

export const removePhoto = () => api.delete('/me/photo');
export const deleteAccount = () => api.delete('/me');

export const supportQuery = {
  queryKey: ['support'],
  queryFn: () => api.get('/support'),
};
