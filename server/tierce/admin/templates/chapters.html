{% extends "base.html" %}
{% block title %}{{ _("Book") }}{% endblock %}
{% block actions %}{{ ui.link_button("/book/new", _("New chapter"), "filled") }}{% endblock %}
{% block content %}
  {% call(row) ui.listing_table(listing, [_("Chapter"), _("Examples"), _("Status"), _("Order")], _("The book has no chapters yet.")) %}
    {% set chapter = row[0] %}
    {% set path = "/book/" ~ chapter.id %}
    <td><a href="/admin{{ path }}">{{ ui.localized_text(chapter.title) }}</a> {% if chapter.video_id %}{{ ui.status_pill(_("Video"), "info") }}{% endif %}</td>
    <td>{{ chapter.examples | length }}</td>
    <td>{{ ui.status_pill(_("Published"), "primary") if chapter.published_at else ui.status_pill(_("Draft"), "warning") }}</td>
    <td><div class="actions">{{ ui.post_button(path ~ "/move/up", _("Up")) }}{{ ui.post_button(path ~ "/move/down", _("Down")) }}</div></td>
  {% endcall %}
{% endblock %}
