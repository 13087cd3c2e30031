async def test_responses_are_excluded_from_http_caches(staff_client):
    response = await staff_client.get("/directory")

    assert response.headers["Cache-Control"] == "no-store"
