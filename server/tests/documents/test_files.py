import errno
import os
import re
import tracemalloc
import zlib
from io import BytesIO
from urllib.parse import unquote
from zipfile import ZipFile

import pytest
from PIL import ExifTags, Image

from dev.scans import create_scan
from heshu.documents.file_storage import store_file
from heshu.documents.file_validation import MAX_FILE_BYTES
from tests.documents.helpers import (
    PDF_CONTENT,
    create_image,
    create_pdf,
    create_routing,
    list_stored_files,
    list_tab_ids,
    post_document,
)
from tests.helpers import get_error

LARGE_FILE_BYTES = 8_000_000
PNG_SIGNATURE_AND_HEADER = create_image("PNG")[:33]


def encode_png_chunk(chunk_type, data=b""):
    return len(data).to_bytes(4) + chunk_type + data + zlib.crc32(chunk_type + data).to_bytes(4)


def create_png(*chunks):
    return PNG_SIGNATURE_AND_HEADER + b"".join(chunks) + encode_png_chunk(b"IEND")


def create_padded_jpeg(size_bytes):
    return create_image("JPEG").ljust(size_bytes, b"\0")


def create_rotated_jpeg():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    return create_image("JPEG", exif=exif)


def create_zipped_pdf():
    stream = BytesIO()
    with ZipFile(stream, "w") as archive:
        archive.writestr("通知.pdf", PDF_CONTENT)
    return stream.getvalue()


def create_linearized_pdf(*, stated_size_bytes):
    header, body = PDF_CONTENT.split(b"\n", 1)
    return b"\n".join([header, b"99 0 obj <</Linearized 1/L %d/N 1>> endobj" % stated_size_bytes, body])


def measure_peak_allocation(operation):
    tracemalloc.start()
    try:
        operation()
        return tracemalloc.get_traced_memory()[1]
    finally:
        tracemalloc.stop()


@pytest.mark.parametrize(
    ("content", "expected_file_type", "expected_media_type"),
    [
        pytest.param(PDF_CONTENT, "pdf", "application/pdf", id="pdf"),
        pytest.param(create_image("JPEG"), "image", "image/jpeg", id="jpeg"),
        pytest.param(create_image("PNG"), "image", "image/png", id="png"),
    ],
)
async def test_type_is_judged_by_content(sender_client, staff_client, content, expected_file_type, expected_media_type):
    document = await create_routing(sender_client, [staff_client], file=("scan.txt", content, "text/plain"))

    response = await staff_client.get(document["fileUrl"])

    assert (document["fileType"], document["sizeBytes"]) == (expected_file_type, len(content))
    assert (response.headers["content-type"], response.content) == (expected_media_type, content)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(create_pdf(user_password=""), id="pdf with only an AES owner password"),
        pytest.param(create_pdf(user_password="", algorithm="RC4-128"), id="pdf with only an RC4 owner password"),
        pytest.param(b" " * 1024 + PDF_CONTENT, id="pdf with leading bytes"),
        pytest.param(PDF_CONTENT + b"<html>" * 1000, id="pdf with trailing bytes"),
        pytest.param(re.sub(rb"startxref\s+\d+", b"startxref 7", PDF_CONTENT), id="pdf with a wrong xref offset"),
        pytest.param(PDF_CONTENT.partition(b"startxref")[0], id="pdf without an xref offset"),
        pytest.param(PDF_CONTENT.replace(b"%%EOF", b""), id="pdf without an end marker"),
        pytest.param(create_linearized_pdf(stated_size_bytes=5000), id="linearized pdf that an editor shrank"),
        pytest.param(create_rotated_jpeg(), id="rotated jpeg"),
        pytest.param(create_image("JPEG", mode="CMYK", progressive=True), id="progressive cmyk jpeg"),
        pytest.param(create_image("MPO", save_all=True, append_images=[Image.new("L", (8, 8))]), id="mpo photo"),
        pytest.param(create_image("JPEG") + b"\0\0\0\x18ftypmp42", id="photo with an appended video"),
    ],
)
async def test_file_that_a_viewer_opens_is_stored_unchanged(sender_client, staff_client, content):
    document = await create_routing(sender_client, [staff_client], file=("扫描件", content))

    assert (await staff_client.get(document["fileUrl"])).content == content


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"", (415, "unsupported_file_type"), id="empty"),
        pytest.param(b"PK\x03\x04word/document.xml", (415, "unsupported_file_type"), id="docx"),
        pytest.param(create_zipped_pdf(), (415, "unsupported_file_type"), id="zipped pdf"),
        pytest.param(create_image("GIF"), (415, "unsupported_file_type"), id="gif"),
        pytest.param(PDF_CONTENT[:200], (422, "file_damaged"), id="truncated pdf"),
        pytest.param(
            create_linearized_pdf(stated_size_bytes=5000)[:-10], (422, "file_damaged"), id="truncated linearized"
        ),
        pytest.param(create_pdf(page_count=0), (422, "file_damaged"), id="pdf without pages"),
        pytest.param(create_image("JPEG")[:1500], (422, "file_damaged"), id="truncated jpeg"),
        pytest.param(create_image("PNG")[:1500], (422, "file_damaged"), id="truncated png"),
        pytest.param(create_png(), (422, "file_damaged"), id="png without pixels"),
        pytest.param(
            create_png(encode_png_chunk(b"IDAT", b"intact").replace(b"intact", b"broken")),
            (422, "file_damaged"),
            id="png with a wrong checksum",
        ),
        pytest.param(create_pdf(user_password="secret"), (422, "file_password_protected"), id="password"),
        pytest.param(
            create_pdf(user_password="").replace(b"/Standard", b"/Adobe.PubSec"),
            (422, "file_password_protected"),
            id="certificate",
        ),
    ],
)
async def test_unusable_file_is_rejected_with_the_cause(sender_client, staff_client, content, expected_error):
    response = await post_document(sender_client, [staff_client], file=("通知.pdf", content, "application/pdf"))

    assert get_error(response) == expected_error
    assert await list_tab_ids(sender_client, "sent") == []


async def test_file_of_exactly_20_mb_is_accepted(sender_client, staff_client):
    document = await create_routing(sender_client, [staff_client], file=("a.jpg", create_padded_jpeg(MAX_FILE_BYTES)))

    assert document["sizeBytes"] == MAX_FILE_BYTES


async def test_file_over_20_mb_is_rejected(sender_client, staff_client):
    file = ("a.jpg", create_padded_jpeg(MAX_FILE_BYTES + 1))

    assert get_error(await post_document(sender_client, [staff_client], file=file)) == (413, "file_too_large")


@pytest.mark.parametrize(
    "create_content",
    [
        pytest.param(lambda: create_scan("large", size_bytes=LARGE_FILE_BYTES, file_format="PDF"), id="pdf"),
        pytest.param(lambda: create_scan("large", size_bytes=LARGE_FILE_BYTES, file_format="JPEG"), id="jpeg"),
        pytest.param(lambda: create_png(encode_png_chunk(b"IDAT", bytes(LARGE_FILE_BYTES))), id="png of one chunk"),
    ],
)
def test_file_is_stored_without_being_read_whole(tmp_path, create_content):
    upload_path = tmp_path / "upload"
    upload_path.write_bytes(create_content())

    with upload_path.open("rb") as stream:
        peak_bytes = measure_peak_allocation(lambda: store_file(tmp_path, stream=stream, name="扫描件"))

    assert peak_bytes < LARGE_FILE_BYTES / 4


async def test_image_over_the_pixel_limit_is_rejected(sender_client, staff_client, monkeypatch):
    monkeypatch.setattr(Image, "MAX_IMAGE_PIXELS", 100)

    response = await post_document(sender_client, [staff_client], file=("a.png", create_image("PNG")))

    assert get_error(response) == (413, "image_too_large")


@pytest.mark.parametrize(
    "file_name",
    ["溪政办〔2027〕3号 (终稿).pdf", '完成率100%25；"急".pdf', "../../通知.pdf", "长" * 251 + ".pdf", "换\r\n行.pdf"],
)
async def test_file_name_survives_upload_and_download(sender_client, staff_client, file_name):
    document = await create_routing(sender_client, [staff_client], fileName=file_name)

    response = await staff_client.get(document["fileUrl"])

    assert document["fileName"] == file_name
    assert unquote(response.headers["content-disposition"]) == f"attachment; filename*=utf-8''{file_name}"


async def test_full_disk_gives_storage_full_and_leaves_nothing(sender_client, staff_client, settings, monkeypatch):
    def raise_no_space(_descriptor):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    monkeypatch.setattr(os, "fsync", raise_no_space)

    response = await post_document(sender_client, [staff_client])

    assert get_error(response) == (507, "storage_full")
    assert list_stored_files(settings) == []
    assert await list_tab_ids(sender_client, "sent") == []
