import errno
import os
from urllib.parse import unquote

import pytest
from PIL import Image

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


def create_padded_jpeg(size_bytes):
    return create_image("JPEG").ljust(size_bytes, b"\0")


@pytest.mark.parametrize(
    ("content", "expected_file_type", "expected_media_type"),
    [
        pytest.param(PDF_CONTENT, "pdf", "application/pdf", id="pdf"),
        pytest.param(create_pdf(user_password=""), "pdf", "application/pdf", id="pdf with only an owner password"),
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
    ("content", "expected_error"),
    [
        pytest.param(b"", (415, "unsupported_file_type"), id="empty"),
        pytest.param(b"PK\x03\x04word/document.xml", (415, "unsupported_file_type"), id="docx"),
        pytest.param(create_image("GIF"), (415, "unsupported_file_type"), id="gif"),
        pytest.param(PDF_CONTENT[:200], (422, "file_damaged"), id="truncated pdf"),
        pytest.param(create_pdf(page_count=0), (422, "file_damaged"), id="pdf without pages"),
        pytest.param(create_image("JPEG")[:1500], (422, "file_damaged"), id="truncated jpeg"),
        pytest.param(create_image("PNG")[:1500], (422, "file_damaged"), id="truncated png"),
        pytest.param(create_pdf(user_password="secret"), (422, "file_password_protected"), id="password"),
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
    previous_files = list_stored_files(settings)

    response = await post_document(sender_client, [staff_client])

    assert get_error(response) == (507, "storage_full")
    assert list_stored_files(settings) == previous_files
    assert await list_tab_ids(sender_client, "sent") == []
