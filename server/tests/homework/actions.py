from datetime import UTC, datetime, timedelta

PDF_CONTENT = b"%PDF-1.4 0123456789"
MUSIC_XML = "<score-partwise/>"


def format_time_from_now(**offset):
    return (datetime.now(UTC) + timedelta(**offset)).isoformat()


def build_homework(school_class, **overrides):
    return {
        "title": "Cadences in D",
        "instructions": "Write four parts.",
        "classId": str(school_class.id),
        "dueAt": format_time_from_now(days=3),
    } | overrides


async def submit_homework(client, homework_id, **work):
    body = {"homeworkId": homework_id} | (work or {"content": MUSIC_XML})
    return await client.post("/submissions", json=body)


async def correct_submission(client, submission, **overrides):
    body = {"version": submission["version"], "mark": 15, "comment": "A firm cadence."} | overrides
    return await client.put(f"/submissions/{submission['id']}/correction", json=body)


async def post_file(client, name="work.pdf", content=PDF_CONTENT):
    return await client.post("/files", files={"file": (name, content)})


async def upload_file(client, **file):
    return (await post_file(client, **file)).json()["fileRef"]


async def get_first_homework(client):
    return (await client.get("/homework")).json()[0]
