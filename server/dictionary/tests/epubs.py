from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile


def build_archive(members):
    content = BytesIO()
    with ZipFile(content, "w", ZIP_DEFLATED) as archive:
        for name, data in members.items():
            archive.writestr(name, data)
    content.seek(0)
    return content
