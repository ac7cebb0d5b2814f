"""Builds small files of each format."""

import struct
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from PIL import Image

CONTAINER_XML = (
    '<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container"><rootfiles>'
    '<rootfile full-path="package.opf"/></rootfiles></container>'
)
EPUB_ENTRIES = {
    "mimetype": "application/epub+zip",
    "META-INF/container.xml": CONTAINER_XML,
    "package.opf": '<package xmlns="http://www.idpf.org/2007/opf"/>',
    "chapter.xhtml": "<html><body><p>The Mole had been working very hard.</p></body></html>",
}
# MPEG-1 Layer III at 128 kbit/s and 48 kHz: 384 bytes for 24 ms.
MP3_FRAME = b"\xff\xfb\x94\x00".ljust(384, b"\0")


def build_zip(entries):
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for name, content in entries.items():
            archive.writestr(ZipInfo(name), content, ZIP_DEFLATED)
    return output.getvalue()


def build_epub(entries=None):
    return build_zip(EPUB_ENTRIES | (entries or {}))


def build_encrypted_epub(algorithm):
    encryption_xml = (
        '<encryption><EncryptedData xmlns="http://www.w3.org/2001/04/xmlenc#">'
        f'<EncryptionMethod Algorithm="{algorithm}"/></EncryptedData></encryption>'
    )
    return build_epub({"META-INF/encryption.xml": encryption_xml})


def build_id3_tag(title):
    text = b"\x03" + title.encode()
    frame = b"TIT2" + struct.pack(">IH", len(text), 0) + text
    return b"ID3\x04\0\0" + struct.pack(">I", len(frame)) + frame


def build_mp3(frame_count=125):
    return MP3_FRAME * frame_count


def build_box(box_type, payload):
    return struct.pack(">I4s", len(payload) + 8, box_type) + payload


def build_mp4_track(codec):
    decoder_configuration = b"\x04\x11\x40\x15" + bytes(11) + b"\x05\x02\x12\x10"
    descriptor = build_box(b"esds", bytes(4) + b"\x03\x16\0\0\0" + decoder_configuration)
    audio_description = struct.pack(">16xHH4xH2x", 2, 16, 44_100) + descriptor
    box = build_box(b"stsd", struct.pack(">II", 0, 1) + build_box(codec, audio_description))
    for box_type in (b"stbl", b"minf", b"mdia", b"trak"):
        box = build_box(box_type, box)
    return box


def build_mp4(codecs=(b"mp4a",), duration_ms=2_500):
    header = build_box(b"mvhd", struct.pack(">12xII80x", 1_000, duration_ms))
    movie = build_box(b"moov", header + b"".join(map(build_mp4_track, codecs)))
    return build_box(b"ftyp", b"M4A \0\0\0\0isom") + movie + build_box(b"mdat", bytes(1_000))


def build_image(size=(60, 90), image_format="JPEG", mode="RGB", color="red", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()
