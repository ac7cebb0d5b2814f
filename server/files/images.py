"""Sets and clears covers and avatars. An image is encoded before the family is locked."""

from typing import IO
from uuid import UUID

from books.selectors import get_editable_book
from core.errors import FieldErrorCode, ValidationFailedError
from families.authorization import authorize_member
from families.models import Member
from families.writes import FamilyWrite, begin_family_write, save_row
from files.formats.images import EncodedImage, encode_image
from files.models import Image
from files.storage import delete_after_commit, save_content


def set_cover(
    *, caller: Member, member_id: UUID, book_id: UUID, image_id: UUID, content: IO[bytes]
) -> None:
    encoded_image = encode_image(content)
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        book = get_editable_book(member=member, book_id=book_id)
        if book.cover_id != image_id:
            _create_image(write=write, image_id=image_id, encoded_image=encoded_image)
            delete_image(image_id=book.cover_id)
            book.cover_id = image_id
            save_row(write=write, row=book)


def delete_cover(*, caller: Member, member_id: UUID, book_id: UUID) -> None:
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        book = get_editable_book(member=member, book_id=book_id)
        delete_image(image_id=book.cover_id)
        book.cover_id = None
        save_row(write=write, row=book)


def set_avatar(*, caller: Member, member_id: UUID, image_id: UUID, content: IO[bytes]) -> None:
    encoded_image = encode_image(content)
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        if member.avatar_id != image_id:
            _create_image(write=write, image_id=image_id, encoded_image=encoded_image)
            delete_image(image_id=member.avatar_id)
            member.avatar_id = image_id
            save_row(write=write, row=member)


def delete_avatar(*, caller: Member, member_id: UUID) -> None:
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        delete_image(image_id=member.avatar_id)
        member.avatar_id = None
        save_row(write=write, row=member)


def delete_image(*, image_id: UUID | None) -> None:
    if image_id is not None:
        image = Image.objects.get(id=image_id)
        delete_after_commit([image.storage_name, image.thumbnail_storage_name])
        image.delete()


def _create_image(*, write: FamilyWrite, image_id: UUID, encoded_image: EncodedImage) -> None:
    if Image.objects.filter(id=image_id).exists():
        raise ValidationFailedError({"image_id": FieldErrorCode.INVALID})
    Image.objects.create(
        id=image_id,
        family=write.family,
        storage_name=save_content(encoded_image.full),
        thumbnail_storage_name=save_content(encoded_image.thumbnail),
    )
