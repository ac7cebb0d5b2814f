import type { AudioTrack } from '../api/types';
import type { AudioSource, PlayerTrack } from '../device/audioPlayer';
import type { PlaybackDependencies } from './types';

/** Finds what the player needs for a track: its downloaded file, or else a signed URL. */
export class TrackResolver {
  private readonly dependencies: PlaybackDependencies;
  private readonly urlsByTrackId = new Map<string, string>();

  constructor(dependencies: PlaybackDependencies) {
    this.dependencies = dependencies;
  }

  /** Rejects with the API's error if the track is not downloaded and no URL can be signed. */
  async resolveTrack(track: AudioTrack): Promise<PlayerTrack> {
    const { engine, transfers } = this.dependencies;
    const source = await this.resolveSource(track.id);
    const coverId = transfers.findImageId('cover', track.book_id);
    return {
      source,
      title: track.title,
      artist: engine.getSnapshot().tables.books.get(track.book_id)?.title ?? '',
      artworkPath: coverId === null ? undefined : transfers.findImagePath(coverId, 'full'),
    };
  }

  /** Signs a URL ahead of time: iOS suspends a background app that is silent between tracks. */
  prefetchSource(trackId: string): void {
    // A failure is reported when the track is loaded.
    this.resolveSource(trackId).catch(() => undefined);
  }

  invalidateUrl(trackId: string): void {
    this.urlsByTrackId.delete(trackId);
  }

  private async resolveSource(trackId: string): Promise<AudioSource> {
    const { transfers, device } = this.dependencies;
    await transfers.waitUntilLoaded();
    const download = transfers.getDownload(trackId);
    if (download.status === 'ready') {
      if ((await device.files.getSize(download.path)) !== null) return { path: download.path };
      await transfers.removeDownload(trackId);
    }
    return { url: this.urlsByTrackId.get(trackId) ?? (await this.signUrl(trackId)) };
  }

  private async signUrl(trackId: string): Promise<string> {
    const { engine, serverUrl } = this.dependencies;
    const { path } = await engine.api.fetchData((client) =>
      client.POST('/files/{file_id}/url', { params: { path: { file_id: trackId } } }),
    );
    const url = serverUrl + path;
    this.urlsByTrackId.set(trackId, url);
    return url;
  }
}
