from typing import IO

from django.core.files.storage import default_storage
from django.db import models
from django.db.models import Q
from django.utils import timezone

from books.models import Book
from families.models import Family, Member, SyncedModel

MEGABYTE = 1024 * 1024

MAX_AUDIO_BYTES = 500 * MEGABYTE
MAX_CHUNK_BYTES = 8 * MEGABYTE
MAX_EPUB_BYTES = 100 * MEGABYTE
MAX_IMAGE_BYTES = 20 * MEGABYTE
MAX_FILE_NAME_LENGTH = 255
MAX_TRACK_COUNT = 5_000
MAX_TRACK_TITLE_LENGTH = 300


class FileKind(models.TextChoices):
    EPUB = "epub"
    AUDIO = "audio"
    NARRATION = "narration"


class TrackKind(models.TextChoices):
    AUDIO = "audio"
    NARRATION = "narration"


class AudioFormat(models.TextChoices):
    MP3 = "mp3"
    M4A = "m4a"


class ImageSize(models.TextChoices):
    THUMBNAIL = "thumbnail"
    FULL = "full"


class BookFile(SyncedModel):
    """A verified file of a book. Its content never changes."""

    # The id of the `FileUpload` that delivered it.
    id = models.UUIDField(primary_key=True)
    book = models.ForeignKey(Book, on_delete=models.RESTRICT, related_name="+")
    storage_name = models.CharField(max_length=100, unique=True)
    size_bytes = models.PositiveIntegerField()
    sha256 = models.CharField(max_length=64)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta(SyncedModel.Meta):
        abstract = True

    def open_content(self) -> IO[bytes]:
        return default_storage.open(self.storage_name)


class EpubFile(BookFile):
    media_type = "application/epub+zip"

    class Meta(BookFile.Meta):
        constraints = [models.UniqueConstraint(fields=["book"], name="epubfile_one_per_book")]

    def __str__(self) -> str:
        return str(self.id)


class AudioTrack(BookFile):
    title = models.CharField(max_length=MAX_TRACK_TITLE_LENGTH)
    file_name = models.CharField(max_length=MAX_FILE_NAME_LENGTH)
    kind = models.CharField(max_length=16, choices=TrackKind)
    format = models.CharField(max_length=8, choices=AudioFormat)
    duration_seconds = models.FloatField()
    # Null until a member reorders the book's tracks.
    order = models.PositiveSmallIntegerField(null=True)
    added_by = models.ForeignKey(Member, on_delete=models.RESTRICT, related_name="+")

    class Meta(BookFile.Meta):
        constraints = [
            models.CheckConstraint(condition=~Q(title=""), name="audiotrack_title_not_empty"),
            models.CheckConstraint(
                condition=Q(kind__in=TrackKind.values), name="audiotrack_kind_values"
            ),
        ]

    def __str__(self) -> str:
        return self.title

    @property
    def media_type(self) -> str:
        return "audio/mpeg" if self.format == AudioFormat.MP3 else "audio/mp4"


class FileUpload(models.Model):
    """An unfinished upload. Only the first `received_bytes` of its stored content are valid."""

    id = models.UUIDField(primary_key=True)
    family = models.ForeignKey(Family, on_delete=models.CASCADE, related_name="+")
    member = models.ForeignKey(Member, on_delete=models.RESTRICT, related_name="+")
    book = models.ForeignKey(Book, on_delete=models.RESTRICT, related_name="+")
    kind = models.CharField(max_length=16, choices=FileKind)
    storage_name = models.CharField(max_length=100, unique=True)
    size_bytes = models.PositiveIntegerField()
    sha256 = models.CharField(max_length=64)
    received_bytes = models.PositiveIntegerField(default=0)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(received_bytes__lte=models.F("size_bytes")),
                name="fileupload_received_within_size",
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)


class Image(models.Model):
    """A cover or an avatar, stored as two JPEG files."""

    id = models.UUIDField(primary_key=True)
    family = models.ForeignKey(Family, on_delete=models.CASCADE, related_name="+")
    storage_name = models.CharField(max_length=100, unique=True)
    thumbnail_storage_name = models.CharField(max_length=100, unique=True)

    def __str__(self) -> str:
        return str(self.id)
