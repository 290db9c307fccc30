import { PICTURES } from './pictures.generated';

const FALLBACK_KEY = 'kind-nature';

/** The bundled image for a place id or a scene name. An unknown key gets a general landscape. */
export function pictureFor(imageKey: string): number {
  const key = Object.hasOwn(PICTURES, imageKey) ? imageKey : FALLBACK_KEY;
  return PICTURES[key]();
}
