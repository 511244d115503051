{% extends "backoffice/page.html" %}
{% load humanize %}

{% block actions %}
  <a href="{% url 'import-template' importer.kind 'xlsx' %}" class="rk-button"><span class="material-symbols-outlined" aria-hidden="true">download</span>Excel template</a>
  <a href="{% url 'import-template' importer.kind 'csv' %}" class="rk-button">CSV template</a>
{% endblock %}

{% block page %}
  {% if report.errors %}
    <p class="rk-notice rk-danger" role="alert">
      <strong>Nothing was imported.</strong>
      {{ file_name }} has {{ report.errors|length|intcomma }} problem{{ report.errors|pluralize }}. Correct the file and upload it again.
      {% if shown_errors|length < report.errors|length %}The first {{ shown_errors|length }} are shown.{% endif %}
    </p>
    {% include "backoffice/imports/errors.html" with errors=shown_errors %}
  {% endif %}

  <form method="post" enctype="multipart/form-data" class="rk-card rk-stack" data-busy="Checking the file…" novalidate>
    {% csrf_token %}
    <p>{{ importer.description }}</p>
    <div>
      {% include "backoffice/form_fields.html" %}
      <button type="submit" class="rk-button rk-button-primary">Preview</button>
    </div>
  </form>

  <h2 class="rk-heading">Columns</h2>
  <p>The order of the columns and the case of their headings do not matter. A missing row, a missing column or an empty cell never clears anything.</p>
  <div class="rk-table-frame">
    <table class="rk-table">
      <thead><tr><th>Heading</th><th>Example</th><th>Meaning</th></tr></thead>
      <tbody>
        {% for column in columns %}
          <tr>
            <th scope="row">{{ column.name }}{% if column.is_required %} <span class="rk-chip rk-accent">Required</span>{% endif %}</th>
            <td>{{ column.example }}</td>
            <td>{{ column.description }}</td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% endblock %}
