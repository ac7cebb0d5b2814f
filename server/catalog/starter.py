"""The bundled starter catalog, which a language model wrote from its own knowledge."""

from pathlib import Path

import orjson

from catalog.records import CatalogRecord

STARTER_PATH = Path(__file__).parent / "data" / "starter.jsonl"


def read_starter_records() -> list[CatalogRecord]:
    documents = map(orjson.loads, STARTER_PATH.read_bytes().splitlines())
    return [
        CatalogRecord(
            title=document["title"],
            authors=tuple(document["authors"]),
            isbn=document.get("isbn"),
            published_year=document.get("published_year"),
        )
        for document in documents
    ]
