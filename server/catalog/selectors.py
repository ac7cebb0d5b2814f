from catalog.models import CatalogEntry
from core.errors import ApiError, ErrorCode


def get_entry_by_isbn(*, isbn: str) -> CatalogEntry:
    try:
        return CatalogEntry.objects.get(key=isbn)
    except CatalogEntry.DoesNotExist:
        raise ApiError(ErrorCode.NOT_FOUND, f"The catalog has no entry with ISBN {isbn}") from None
