from tests.documents.helpers import create_routing


async def test_responses_are_excluded_from_http_caches(staff_client):
    response = await staff_client.get("/directory")

    assert response.headers["Cache-Control"] == "no-store"


async def test_document_file_is_excluded_from_http_caches(staff_client, admin_client):
    document = await create_routing(staff_client, [admin_client])

    response = await staff_client.get(document["fileUrl"])

    assert response.raise_for_status().headers["Cache-Control"] == "no-store"
