from websockets import connect

from dev.benchmark.clients import open_console
from tierce.auth.codes import issue_code
from tierce.models import CodePurpose


async def test_log_contains_no_token_code_or_password(server, school, row_ids, session_factory):
    student = school.students[0].user
    async with session_factory.begin() as session:
        code = await issue_code(session, school.settings, student.id, CodePurpose.ACTIVATION)
    credentials = {"identifier": student.identifier, "password": school.password, "code": code}

    with open_console(server, school) as client:
        client.post("/auth/login", json=credentials | {"identifier": None})
        client.post("/auth/login", json=credentials).raise_for_status()
        tokens = client.post("/auth/reset", json=credentials).json()
        client.post("/auth/refresh", json=tokens).raise_for_status()
        client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
        video_path = client.post(f"/chapters/{row_ids['chapter_id']}/video-link").json()["path"]
        client.get(video_path).raise_for_status()
        async with connect(server.build_socket_url(tokens["accessToken"]), proxy=None):
            client.post("/auth/forgot", json=credentials).raise_for_status()
    server.wait_until_logged("Reset mail was not sent")

    log = server.log_path.read_text()
    # Every token and the console's cookie start with the Base64 of `{"`.
    assert [secret for secret in ("eyJ", code, school.password) if secret in log] == []
