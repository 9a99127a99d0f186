import asyncio
from dataclasses import dataclass, field
from uuid import UUID

MAX_QUEUED_FRAMES = 256


@dataclass(eq=False)
class Subscriber:
    """One open socket. Its own queue keeps a slow client from delaying the others."""

    device_session_id: UUID
    frames: asyncio.Queue[str] = field(default_factory=lambda: asyncio.Queue(MAX_QUEUED_FRAMES))
    close_request: asyncio.Event = field(default_factory=asyncio.Event)

    def enqueue_frame(self, frame_json: str) -> None:
        try:
            self.frames.put_nowait(frame_json)
        except asyncio.QueueFull:
            # The client reconnects and fetches what it missed.
            self.close_request.set()
