{% extends "base.html" %}
{% block title %}{{ _("Timetable") }} · {{ school_class.name }}{% endblock %}
{% block actions %}{{ ui.link_button("/classes/" ~ school_class.id ~ "/sessions/new", _("New session"), "filled") }}{% endblock %}
{% block content %}
  {% call(row) ui.listing_table(listing, [_("Title"), _("Date"), _("Teacher"), _("Actions")], _("No sessions are planned.")) %}
    {% set session, teacher = row %}
    {% set path = "/classes/sessions/" ~ session.id %}
    <td>
      <a href="/admin{{ path }}">{{ session.title }}</a>
      {% if session.is_cancelled %}{{ ui.status_pill(_("Cancelled"), "danger") }}{% endif %}
      <small class="muted">{{ session.location }}</small>
    </td>
    <td>{{ format_datetime(session.starts_at, tzinfo=time_zone) }} – {{ format_datetime(session.ends_at, format="HH:mm", tzinfo=time_zone) }}</td>
    <td>{{ teacher.display_name }}</td>
    <td>{{ ui.link_button(path ~ "/cancellation?is_cancelled=" ~ (not session.is_cancelled), _("Restore") if session.is_cancelled else _("Cancel session")) }}</td>
  {% endcall %}
{% endblock %}
