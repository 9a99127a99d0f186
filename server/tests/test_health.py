async def test_health_needs_no_token(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok"}
