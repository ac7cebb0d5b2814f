import type { OpenOptions, ReaderCommand, ReaderPageSettings } from '../src/epub/readerProtocol';
import { Annotations } from './annotations/Annotations';
import { BookMap } from './book/BookMap';
import { BookSearch } from './book/BookSearch';
import { EntryStore } from './book/EntryStore';
import { SectionLoader } from './book/SectionLoader';
import { reportFailure } from './bridge';
import { listenForInput } from './input/listenForInput';
import { Navigator } from './Navigator';

function applyPageColor({ colors }: ReaderPageSettings): void {
  document.documentElement.style.background = colors.page;
}

/** Connects the parts for one open book, and dispatches the app's commands to them. */
export class Reader {
  private readonly entries: EntryStore;
  private readonly navigator: Navigator;
  private readonly annotations: Annotations;
  private readonly search: BookSearch;

  constructor({ book, settings, target, highlights, chapterErrorTexts }: OpenOptions) {
    const map = new BookMap(book);
    const entries = new EntryStore(book.entries);
    const sections = new SectionLoader(book, entries, chapterErrorTexts);
    const navigator = new Navigator(map, sections, settings, {
      onFrameLoaded: (frame) => listenToFrame(frame),
      onMoved: (cause) => this.annotations.handleMove(cause),
    });
    this.entries = entries;
    this.navigator = navigator;
    this.annotations = new Annotations(map, navigator);
    this.search = new BookSearch(map, entries);
    const listenToFrame = listenForInput({ map, entries, navigator }, this.annotations);

    window.addEventListener('resize', () => navigator.applySettings(null));
    applyPageColor(settings);
    this.annotations.setHighlights(highlights);
    navigator.open(target);
  }

  handleCommand(command: Exclude<ReaderCommand, { type: 'open' }>): void {
    const { navigator, annotations } = this;
    switch (command.type) {
      case 'entryResponse':
        return this.entries.handleResponse(command.requestId, command.base64);
      case 'applySettings':
        applyPageColor(command.settings);
        return navigator.applySettings(command.settings);
      case 'turnPage':
        return navigator.turnPage(command.direction);
      case 'goTo':
        return navigator.goTo(command.target, (span) => {
          if (command.shouldMark) annotations.setMark(span);
        });
      case 'search':
        return void this.search.run(command.searchId, command.query).catch(reportFailure);
      case 'cancelSearch':
        return this.search.cancel();
      case 'setHighlights':
        return annotations.setHighlights(command.highlights);
      case 'markSpan':
        return annotations.markSpan(command.span);
      case 'clearMark':
        return annotations.setMark(null);
      case 'selectSpan':
        return annotations.selectSpan(command.span);
      case 'clearSelection':
        return annotations.selection.select(null);
    }
  }
}
