{% extends "base.html" %}
{% block title %}{{ ui.localized_text(chapter.title) if chapter.id else _("New chapter") }}{% endblock %}
{% block content %}
  {% set path = "/book/" ~ chapter.id %}
  {% if previews %}<p class="notice warning">{{ _("This preview is not saved yet. The app engraves each example in its place.") }}</p>{% endif %}
  {% for title, body in previews if title or body %}
    <article class="card preview"><h2>{{ title }}</h2>{{ body }}</article>
  {% endfor %}
  <div class="columns">
    {% call ui.form_card(form) %}
      <button class="button filled">{{ _("Save") }}</button>
      <button class="button outline" name="preview" value="1">{{ _("Preview") }}</button>
    {% endcall %}
    {% if chapter.id %}
      <div class="stack">
        <section class="card stack">
          <h2>{{ _("Video") }}</h2>
          {% if chapter.video_id %}<video controls preload="metadata" src="/admin{{ path }}/video"></video>{% endif %}
          {{ ui.link_button(path ~ "/video/new", _("Upload a video")) }}
          {% if chapter.video_id %}{{ ui.link_button(path ~ "/video/delete", _("Delete video"), "danger") }}{% endif %}
        </section>
        <section class="card stack">
          <h2>{{ _("Examples") }}</h2>
          {% for example in chapter.examples %}
            <p>
              <code>[example {{ example.number }}]</code> {{ ui.localized_text(example.caption) }}
              <small><a href="/admin{{ path }}/examples/{{ example.number }}/delete">{{ _("Delete example") }}</a></small>
            </p>
          {% endfor %}
          {{ ui.link_button(path ~ "/examples/new", _("Add an example")) }}
        </section>
        {{ ui.link_button(path ~ "/delete", _("Delete chapter"), "danger") }}
      </div>
    {% else %}
      <p class="muted">{{ _("Save the chapter to add its video and examples.") }}</p>
    {% endif %}
  </div>
{% endblock %}
