{% extends "base.html" %}
{% block title %}{{ _("People") }}{% endblock %}
{% block actions %}
  {{ ui.link_button("/people/new/admin", _("New administrator")) }}
  {{ ui.link_button("/people/new/teacher", _("New teacher")) }}
  {{ ui.link_button("/people/new/student", _("New student"), "filled") }}
{% endblock %}
{% block content %}
  {% set role_names = {"student": _("Student"), "teacher": _("Teacher"), "admin": _("Administrator")} %}
  {% call(row) ui.listing_table(listing, [_("Name"), _("Identifier"), _("Role"), _("Class"), _("Status")], _("Nobody yet")) %}
    {% set person, school_class = row %}
    <td><a href="/admin/people/{{ person.id }}">{{ person.display_name }}</a><small class="muted">{{ person.email }}</small></td>
    <td>{{ person.identifier }}</td>
    <td>{{ role_names[person.role] }}</td>
    <td>{{ school_class.name if school_class else "–" }}</td>
    <td>{{ ui.account_status(person) }}</td>
  {% endcall %}
{% endblock %}
