{% extends "base.html" %}
{% block title %}{{ _("Crash reports") }}{% endblock %}
{% block content %}
  {% call(row) ui.listing_table(listing, [_("Error"), _("App"), _("Reports"), _("Last seen")], _("No crash has been reported.")) %}
    {% set crash = row[0] %}
    <td>
      <details>
        <summary>{{ crash.error_type }}{% if crash.frames %} · {{ crash.frames[0].function_name }}{% endif %}</summary>
        {% for frame in crash.frames %}<small><code>{{ frame.function_name }} {{ frame.line }}:{{ frame.column }}</code></small>{% endfor %}
      </details>
    </td>
    <td>{{ crash.platform }} {{ crash.app_version }}</td>
    <td>{{ crash.report_count }}</td>
    <td>{{ format_date(crash.last_seen_on) }}</td>
  {% endcall %}
{% endblock %}
