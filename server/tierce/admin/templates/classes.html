{% extends "base.html" %}
{% block title %}{{ _("Classes") }}{% endblock %}
{% block actions %}{{ ui.link_button("/classes/new", _("New class"), "filled") }}{% endblock %}
{% block content %}
  {% call(row) ui.listing_table(listing, [_("Class"), _("Teachers"), _("Students"), _("Actions")], _("No classes yet. Create one, or import a roster.")) %}
    {% set school_class, student_count, teacher_names = row %}
    {% set path = "/classes/" ~ school_class.id %}
    <td><a href="/admin{{ path }}">{{ school_class.name }}</a><small class="muted">{{ school_class.school_year }}</small></td>
    <td>{{ teacher_names or "–" }}</td>
    <td>{{ student_count }}</td>
    <td><div class="actions">{{ ui.link_button(path ~ "/sessions", _("Timetable")) }}{{ ui.link_button(path ~ "/move", _("Move students")) }}</div></td>
  {% endcall %}
{% endblock %}
