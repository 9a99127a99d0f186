{% extends "base.html" %}
{% block title %}{{ thread.title }}{% endblock %}
{% block actions %}
  {% set is_hidden = reported.state == "hidden" %}
  {{ ui.post_button("/moderation/" ~ reported.id ~ "/hidden", _("Keep hidden") if is_hidden else _("Hide"), "danger") }}
  {{ ui.post_button("/moderation/" ~ reported.id ~ "/sent", _("Restore") if is_hidden else _("Keep visible"), "filled") }}
{% endblock %}
{% block content %}
  {% for message, author in rows %}
    <article class="card stack form {{ 'reported' if message == reported }}">
      <p>
        <strong>{{ author.display_name if author else _("Former member") }}</strong>
        <span class="muted">{{ format_datetime(message.created_at, tzinfo=time_zone) }}</span>
        {% if message == reported %}{{ ui.status_pill(_("Reported"), "danger") }}{% endif %}
      </p>
      <p class="message-text">{{ message.text }}</p>
    </article>
  {% endfor %}
{% endblock %}
