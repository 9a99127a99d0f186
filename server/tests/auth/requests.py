from tests.factories import PASSWORD


async def post_login(client, identifier, password=PASSWORD):
    return await client.post("/auth/login", json={"identifier": identifier, "password": password})


async def post_refresh(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens.refresh_token})


async def get_profile(client, token):
    return await client.get("/me", headers={"Authorization": f"Bearer {token}"})
