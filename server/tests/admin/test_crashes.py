async def test_reports_with_one_stack_are_listed_once(console, student_client):
    report = {
        "appVersion": "1.0.0",
        "platform": "ios",
        "errorType": "TypeError",
        "frames": [{"functionName": "layoutScore", "line": 1, "column": 20}],
    }
    for _ in range(2):
        (await student_client.post("/crash-reports", json=report)).raise_for_status()

    text = await console.get_text("/crashes", search="layoutScore")

    assert (text.count("TypeError · layoutScore"), "<td>2</td>" in text) == (1, True)
