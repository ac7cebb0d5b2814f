import type { ZipEntry } from '../../src/epub/types';
import { getOrCreate } from '../utilities';
import type { Resources } from './Resources';
import { REFERENCE_ATTRIBUTE } from './sanitizeDocument';

const IMAGE_SELECTOR = `img[${REFERENCE_ATTRIBUTE}], image[${REFERENCE_ATTRIBUTE}]`;

/** Reserves about the space of an illustration, so that few deferred images are near any page. */
const PLACEHOLDER_URL = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600"/>',
)}`;

function setImageUrl(image: Element, url: string | null): void {
  const attributeName = image.localName === 'img' ? 'src' : 'href';
  if (url) image.setAttribute(attributeName, url);
  else image.removeAttribute(attributeName);
}

/** Loads one section's images: the first ones with the section, and the rest when they are near. */
export class SectionImages {
  private readonly urls = new Map<ZipEntry, Promise<string | null>>();

  constructor(
    private readonly resources: Resources,
    private readonly basePath: string,
  ) {}

  async loadInitial(doc: Document, budgetBytes: number): Promise<void> {
    let remainingBytes = budgetBytes;
    const loads = this.getDeferredImages(doc).map(async (image, index) => {
      const entry = this.findEntry(image);
      const costBytes = entry && !this.urls.has(entry) ? entry.sizeBytes : 0;
      // A chapter often opens on its first image, so that one is never deferred.
      if (index > 0 && costBytes > Math.max(remainingBytes, 0))
        return setImageUrl(image, PLACEHOLDER_URL);
      remainingBytes -= costBytes;
      await this.loadImage(image);
    });
    await Promise.all(loads);
  }

  getDeferredImages(doc: Document): Element[] {
    return [...doc.querySelectorAll(IMAGE_SELECTOR)];
  }

  /** An image that is remote or unreadable is left without a source, and shows its `alt` text. */
  async loadImage(image: Element): Promise<void> {
    const reference = image.getAttribute(REFERENCE_ATTRIBUTE) ?? '';
    const entry = this.findEntry(image);
    image.removeAttribute(REFERENCE_ATTRIBUTE);
    if (!entry) return setImageUrl(image, /^data:image\//i.test(reference) ? reference : null);
    setImageUrl(image, await getOrCreate(this.urls, entry, () => this.resources.createUrl(entry)));
  }

  dispose(): void {
    for (const pendingUrl of this.urls.values()) {
      void pendingUrl.then((url) => url && URL.revokeObjectURL(url));
    }
  }

  private findEntry(image: Element): ZipEntry | undefined {
    const reference = image.getAttribute(REFERENCE_ATTRIBUTE);
    return reference ? this.resources.findEntry(this.basePath, reference) : undefined;
  }
}
