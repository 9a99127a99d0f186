"""Add files and homework"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "stored_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["users.id"],
            name=op.f("fk_stored_files_uploader_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stored_files")),
    )
    op.create_index(
        op.f("ix_stored_files_uploader_id"), "stored_files", ["uploader_id"], unique=False
    )
    op.create_table(
        "homework",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=True),
        sa.Column("class_id", sa.Uuid(), nullable=True),
        sa.Column("is_for_whole_class", sa.Boolean(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=False),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("score_title", sa.Text(), nullable=True),
        sa.Column("score_content", sa.Text(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(score_title IS NULL) = (score_content IS NULL)",
            name=op.f("ck_homework_score_has_title"),
        ),
        sa.ForeignKeyConstraint(
            ["attachment_id"], ["stored_files.id"], name=op.f("fk_homework_attachment_id")
        ),
        sa.ForeignKeyConstraint(
            ["class_id"],
            ["school_classes.id"],
            name=op.f("fk_homework_class_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["users.id"], name=op.f("fk_homework_teacher_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_homework")),
    )
    op.create_index(op.f("ix_homework_attachment_id"), "homework", ["attachment_id"], unique=False)
    op.create_index(op.f("ix_homework_class_id"), "homework", ["class_id"], unique=False)
    op.create_index(op.f("ix_homework_teacher_id"), "homework", ["teacher_id"], unique=False)
    op.create_table(
        "homework_drafts",
        sa.Column("homework_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("score_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["homework_id"],
            ["homework.id"],
            name=op.f("fk_homework_drafts_homework_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["users.id"],
            name=op.f("fk_homework_drafts_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("homework_id", "student_id", name=op.f("pk_homework_drafts")),
    )
    op.create_index(
        op.f("ix_homework_drafts_student_id"), "homework_drafts", ["student_id"], unique=False
    )
    op.create_table(
        "homework_students",
        sa.Column("homework_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["homework_id"],
            ["homework.id"],
            name=op.f("fk_homework_students_homework_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["users.id"],
            name=op.f("fk_homework_students_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("homework_id", "student_id", name=op.f("pk_homework_students")),
    )
    op.create_index(
        op.f("ix_homework_students_student_id"), "homework_students", ["student_id"], unique=False
    )
    op.create_table(
        "submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("homework_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("score_content", sa.Text(), nullable=True),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_late", sa.Boolean(), nullable=False),
        sa.Column("corrector_id", sa.Uuid(), nullable=True),
        sa.Column("corrected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("mark", sa.Double(), nullable=True),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("annotations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("annotated_file_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(mark IS NULL) = (corrected_at IS NULL)",
            name=op.f("ck_submissions_corrected_has_mark"),
        ),
        sa.CheckConstraint(
            "(score_content IS NULL) <> (file_id IS NULL)",
            name=op.f("ck_submissions_score_or_file"),
        ),
        sa.CheckConstraint("mark BETWEEN 0 AND 20", name=op.f("ck_submissions_mark_range")),
        sa.ForeignKeyConstraint(
            ["annotated_file_id"],
            ["stored_files.id"],
            name=op.f("fk_submissions_annotated_file_id"),
        ),
        sa.ForeignKeyConstraint(
            ["corrector_id"],
            ["users.id"],
            name=op.f("fk_submissions_corrector_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["file_id"], ["stored_files.id"], name=op.f("fk_submissions_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["homework_id"],
            ["homework.id"],
            name=op.f("fk_submissions_homework_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["users.id"], name=op.f("fk_submissions_student_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submissions")),
        sa.UniqueConstraint(
            "homework_id", "student_id", name=op.f("uq_submissions_homework_id_student_id")
        ),
    )
    op.create_index(
        op.f("ix_submissions_annotated_file_id"), "submissions", ["annotated_file_id"], unique=False
    )
    op.create_index(op.f("ix_submissions_file_id"), "submissions", ["file_id"], unique=False)
    op.create_index(
        op.f("ix_submissions_student_id_corrected_at"),
        "submissions",
        ["student_id", "corrected_at"],
        unique=False,
        postgresql_include=["homework_id"],
    )
