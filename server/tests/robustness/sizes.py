from dataclasses import fields

from dev.benchmark.school import SchoolSize


def build_school_size(row_count):
    return SchoolSize(**{field.name: row_count for field in fields(SchoolSize)})
