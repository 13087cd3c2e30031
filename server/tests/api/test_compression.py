import pytest

from dev.scans import create_scan
from tests.documents.helpers import create_pdf, create_routing


async def test_directory_is_compressed(staff_client, create_person):
    for _ in range(5):
        await create_person()

    response = await staff_client.get("/directory")

    assert response.headers["Content-Encoding"] == "gzip"


async def test_workbook_is_not_compressed_again(admin_client):
    response = await admin_client.get("/directory/export")

    assert "Content-Encoding" not in response.raise_for_status().headers


@pytest.mark.parametrize("content", [create_pdf(page_count=50), create_scan("compression")], ids=["pdf", "png"])
async def test_document_file_is_not_compressed_again(staff_client, admin_client, content):
    document = await create_routing(staff_client, [admin_client], file=("文件", content))

    response = await staff_client.get(document["fileUrl"])

    assert "Content-Encoding" not in response.headers
    assert response.headers["Content-Length"] == str(len(content))
