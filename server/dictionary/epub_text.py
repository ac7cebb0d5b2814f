"""Extracts the text of an EPUB's documents."""

import codecs
import re
from html.parser import HTMLParser
from typing import IO
from zipfile import ZipFile

from core.errors import FieldErrorCode, ValidationFailedError

MAX_MARKUP_BYTES = 32 * 1024 * 1024
DOCUMENT_SUFFIXES = (".xhtml", ".html", ".htm", ".xht", ".xml")
DECLARED_ENCODING = re.compile(rb"""<\?xml[^>]{0,100}encoding=["']([\w-]{1,30})""")
# `HTMLParser` raises on an unknown marked section, and on a reference with thousands of digits.
UNPARSABLE_MARKUP = re.compile(r"<!\[(?:CDATA\[)?|&#\d{20,}")

SKIPPED_TAGS = frozenset({"rt", "rp", "script", "style"})
BLOCK_TAGS = frozenset(
    [
        "address",
        "article",
        "aside",
        "blockquote",
        "body",
        "br",
        "caption",
        "dd",
        "details",
        "div",
        "dl",
        "dt",
        "figcaption",
        "figure",
        "footer",
        "h1",
        "h2",
        "h3",
        "h4",
        "h5",
        "h6",
        "header",
        "hr",
        "li",
        "main",
        "nav",
        "ol",
        "p",
        "pre",
        "section",
        "summary",
        "table",
        "td",
        "th",
        "title",
        "tr",
        "ul",
    ]
)


class TextCollector(HTMLParser):
    """`HTMLParser` tolerates malformed markup, and neither expands nor fetches DTD entities."""

    def __init__(self) -> None:
        super().__init__()
        self.text_nodes: list[str] = []
        self.is_skipping = False

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag in SKIPPED_TAGS:
            self.is_skipping = True
        elif tag in BLOCK_TAGS:
            self.text_nodes.append("\n")

    def handle_endtag(self, tag: str) -> None:
        # HTML lets `</ruby>` close an open `rt`.
        if tag in SKIPPED_TAGS or tag == "ruby":
            self.is_skipping = False
        elif tag in BLOCK_TAGS:
            self.text_nodes.append("\n")

    def handle_data(self, data: str) -> None:
        if not self.is_skipping:
            self.text_nodes.append(data)


def extract_texts(epub: IO[bytes]) -> list[str]:
    """Return each block's text, and each text node by itself, without duplicates.

    A style sheet can make an inline element a block, so a word may end at any tag.
    """
    texts: dict[str, None] = {}
    for document in _read_documents(epub):
        text_nodes = parse_text_nodes(_decode_document(document))
        for text in ("".join(text_nodes), "\n".join(text_nodes)):
            texts.update(dict.fromkeys(text.split("\n")))
    return list(texts)


def parse_text_nodes(markup: str) -> list[str]:
    collector = TextCollector()
    collector.feed(UNPARSABLE_MARKUP.sub(" ", markup))
    # `close` is not called: it takes quadratic time on unterminated tags (CVE-2025-6069).
    return collector.text_nodes


def _read_documents(epub: IO[bytes]) -> list[bytes]:
    """The upload has checked that the archive is intact."""
    with ZipFile(epub) as archive:
        members = [
            member
            for member in archive.infolist()
            if member.filename.lower().endswith(DOCUMENT_SUFFIXES)
        ]
        if sum(member.file_size for member in members) > MAX_MARKUP_BYTES:
            raise ValidationFailedError({"file": FieldErrorCode.TOO_LONG})
        # The size argument bounds the inflation of a member that understates `file_size`.
        return [archive.open(member).read(member.file_size) for member in members]


def _decode_document(document: bytes) -> str:
    if document.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)):
        return document.decode("utf-16", errors="replace")
    declaration = DECLARED_ENCODING.match(document)
    try:
        return document.decode(declaration[1].decode() if declaration else "utf-8")
    except (LookupError, UnicodeError):
        return document.decode("utf-8", errors="replace")
