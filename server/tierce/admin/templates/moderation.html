{% extends "base.html" %}
{% block title %}{{ _("Moderation") }}{% endblock %}
{% block content %}
  {% call(row) ui.listing_table(listing, [_("Message"), _("Author"), _("New reports"), _("Status")], _("No message has been reported.")) %}
    {% set message, author, thread = row %}
    <td><a href="/admin/moderation/{{ message.id }}">{{ message.text | truncate(120) }}</a><small class="muted">{{ thread.title }}</small></td>
    <td>{{ author.display_name }}</td>
    <td>{{ message.report_count }}</td>
    <td>{{ ui.status_pill(_("Hidden"), "danger") if message.state == "hidden" else ui.status_pill(_("Visible"), "info") }}</td>
  {% endcall %}
{% endblock %}
