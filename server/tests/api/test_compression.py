async def test_directory_is_compressed(staff_client, create_person):
    for _ in range(5):
        await create_person()

    response = await staff_client.get("/directory")

    assert response.headers["Content-Encoding"] == "gzip"


async def test_workbook_is_not_compressed_again(admin_client):
    response = await admin_client.get("/directory/export")

    assert "Content-Encoding" not in response.raise_for_status().headers
