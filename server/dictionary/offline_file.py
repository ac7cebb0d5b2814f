"""Writes the file that `src/domain/lookup/offlineDictionary.ts` reads; see `docs/dictionary.md`."""

import struct
from collections import defaultdict
from collections.abc import Mapping

import orjson

from dictionary.entries import Entry

SIGNATURE = b"HLD1"
HEADER = struct.Struct(">4sI")
INDEX_ITEM = struct.Struct(">II")

FNV_OFFSET_BASIS = 0x811C9DC5
FNV_PRIME = 0x01000193


def hash_form(form: str) -> int:
    """32-bit FNV-1a over code points."""
    value = FNV_OFFSET_BASIS
    for character in form:
        value = ((value ^ ord(character)) * FNV_PRIME) & 0xFFFFFFFF
    return value


def encode_offline_file(entries_by_form: Mapping[str, list[Entry]]) -> bytes:
    records: defaultdict[int, dict[str, list[Entry]]] = defaultdict(dict)
    for form in sorted(entries_by_form):
        records[hash_form(form)][form] = entries_by_form[form]

    index = bytearray()
    body = bytearray()
    for form_hash in sorted(records):
        body += orjson.dumps(records[form_hash])
        index += INDEX_ITEM.pack(form_hash, len(body))
    return HEADER.pack(SIGNATURE, len(records)) + index + body
