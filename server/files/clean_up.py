"""Deletes stored content that no device will ask for again."""

from datetime import timedelta

from django.core.files.storage import default_storage
from django.utils import timezone

from files.models import FileUpload
from files.selectors import list_referenced_storage_names
from files.services import delete_uploads
from files.storage import list_storage_names

UPLOAD_LIFETIME = timedelta(days=7)
# Content is stored before its row commits, so a recent file may not be an orphan.
MIN_ORPHAN_AGE = timedelta(days=1)


def delete_expired_uploads() -> int:
    """Return the number of uploads deleted."""
    expiry_time = timezone.now() - UPLOAD_LIFETIME
    return delete_uploads(uploads=FileUpload.objects.filter(updated_at__lt=expiry_time))


def delete_orphaned_files() -> int:
    """Return the number of stored files deleted."""
    referenced_names = list_referenced_storage_names()
    orphan_time = timezone.now() - MIN_ORPHAN_AGE
    orphaned_names = [
        name
        for name in list_storage_names()
        if name not in referenced_names and default_storage.get_modified_time(name) < orphan_time
    ]
    for name in orphaned_names:
        default_storage.delete(name)
    return len(orphaned_names)
