"""The video and the examples of a chapter."""

from uuid import UUID

import filetype
from fastapi import APIRouter, Response
from fastapi.responses import FileResponse
from wtforms import FileField, Form

from tierce.admin import fields
from tierce.admin.context import FORM_METHODS, AdminPage, PageContext
from tierce.admin.pages.chapters import render_deletion_question
from tierce.admin.security import create_upload_route
from tierce.book.example_files import MAX_EXAMPLE_BYTES, parse_example_file
from tierce.files.cleanup import delete_unattached_files
from tierce.files.router import MULTIPART_OVERHEAD_BYTES
from tierce.files.storage import get_file_path, store_upload
from tierce.models import Chapter, ChapterExample, StoredFile
from tierce.translation import mark_translatable as _

MAX_VIDEO_BYTES = 2 * 1024**3
# The containers that both iOS and Android play.
VIDEO_MEDIA_TYPES = {"video/mp4", "video/quicktime", "video/x-m4v"}

router = APIRouter(
    prefix="/book/{chapter_id:uuid}",
    route_class=create_upload_route(MAX_VIDEO_BYTES + MULTIPART_OVERHEAD_BYTES),
)


class VideoForm(Form):
    file = FileField(
        _("Video"),
        [fields.require_file],
        description=_("MP4 with H.264, up to 2 GB."),
        render_kw={"accept": "video/mp4,video/quicktime"},
    )


class ExampleForm(Form):
    file = FileField(
        _("MusicXML file"), [fields.require_file], render_kw={"accept": ".musicxml,.xml,.mxl"}
    )
    caption_en = fields.create_text_field(_("Caption in English"), is_required=False)
    caption_fr = fields.create_text_field(_("Caption in French"), is_required=False)


@router.api_route("/video/new", methods=FORM_METHODS)
async def upload_video(page: AdminPage, chapter_id: UUID) -> Response:
    form = page.bind_form(VideoForm)
    if page.is_submitted and form.validate():
        upload = form.data["file"]
        if filetype.guess_mime(upload.file) in VIDEO_MEDIA_TYPES:
            # The video belongs to the school, so it has no uploader whose erasure would remove it.
            async with store_upload(
                page.settings.media_directory,
                upload.file,
                name=upload.filename,
                uploader_id=None,
                max_bytes=MAX_VIDEO_BYTES,
            ) as video:
                page.session.add(video)
                await _replace_video(page, chapter_id, video.id)
                await page.session.commit()
            return page.redirect_to(f"/book/{chapter_id}", _("Saved."))
        form.file.errors = [_("This file is not an MP4 video.")]
    return page.render_template(
        "form.html", title=_("Upload a video"), form=form, back_path=f"/book/{chapter_id}"
    )


@router.get("/video")
async def play_video(page: AdminPage, chapter_id: UUID) -> Response:
    chapter = await page.get_row(Chapter, chapter_id)
    video = await page.get_row(StoredFile, chapter.video_id)
    return FileResponse(
        get_file_path(page.settings.media_directory, video.id), media_type=video.media_type
    )


@router.api_route("/video/delete", methods=FORM_METHODS)
async def delete_video(page: AdminPage, chapter_id: UUID) -> Response:
    if not page.is_submitted:
        return render_deletion_question(
            page, await page.get_row(Chapter, chapter_id), _("Delete video")
        )
    await _replace_video(page, chapter_id, None)
    return page.redirect_to(f"/book/{chapter_id}", _("Deleted."))


@router.api_route("/examples/new", methods=FORM_METHODS)
async def add_example(page: AdminPage, chapter_id: UUID) -> Response:
    chapter = await page.get_row(Chapter, chapter_id)
    form = page.bind_form(ExampleForm)
    if page.is_submitted and form.validate():
        try:
            music_xml = parse_example_file(await form.data["file"].read(MAX_EXAMPLE_BYTES + 1))
        except ValueError:
            form.file.errors = [_("This is not a MusicXML score of at most 1 MB.")]
        else:
            number = max((example.number for example in chapter.examples), default=0) + 1
            caption = {"en": form.caption_en.data, "fr": form.caption_fr.data}
            chapter.examples.append(
                ChapterExample(number=number, caption=caption, music_xml=music_xml)
            )
            return page.redirect_to(
                f"/book/{chapter_id}", _("Saved. Now place the example in the text.")
            )
    return page.render_template(
        "form.html", title=_("Add an example"), form=form, back_path=f"/book/{chapter_id}"
    )


@router.api_route("/examples/{number}/delete", methods=FORM_METHODS)
async def delete_example(page: AdminPage, chapter_id: UUID, number: int) -> Response:
    chapter = await page.get_row(Chapter, chapter_id)
    if not page.is_submitted:
        return render_deletion_question(page, chapter, _("Delete example"))
    chapter.examples = [example for example in chapter.examples if example.number != number]
    return page.redirect_to(f"/book/{chapter_id}", _("Deleted."))


async def _replace_video(page: PageContext, chapter_id: UUID, video_id: UUID | None) -> None:
    chapter = await page.get_row(Chapter, chapter_id)
    previous_video_id, chapter.video_id = chapter.video_id, video_id
    await delete_unattached_files(
        page.session, page.settings.media_directory, StoredFile.id == previous_video_id
    )
