"""Create school settings and year grades"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "school_settings",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("year_start_month", sa.Integer(), nullable=False),
        sa.Column("year_start_day", sa.Integer(), nullable=False),
        sa.Column("min_exercise_count", sa.Integer(), nullable=False),
        sa.Column("cohort_scope", sa.Enum("class", "school", name="cohortscope"), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_school_settings_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_school_settings")),
    )
    op.create_table(
        "year_rankings",
        sa.Column("school_year", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("computed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("school_year", name=op.f("pk_year_rankings")),
    )
    op.create_table(
        "year_grades",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("school_year", sa.Text(), nullable=False),
        sa.Column("average_score", sa.Double(), nullable=False),
        sa.Column("grade", sa.Integer(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column("cohort_size", sa.Integer(), nullable=False),
        sa.Column("computed_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("grade BETWEEN 1 AND 7", name=op.f("ck_year_grades_grade_range")),
        sa.CheckConstraint(
            "rank BETWEEN 1 AND cohort_size", name=op.f("ck_year_grades_rank_range")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_year_grades_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "school_year", name=op.f("pk_year_grades")),
    )
