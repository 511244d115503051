{% extends "backoffice/page.html" %}
{% load humanize %}

{% block page %}
  <form method="post" class="rk-row rk-spread" data-busy="Importing…">
    {% csrf_token %}
    <input type="hidden" name="table" value="{{ encoded_table }}">
    <div>
      <h2 class="rk-heading">Preview of {{ file_name }}</h2>
      <p>{% if report.changes %}Nothing is saved yet.{% else %}Rakan already has everything in this file.{% endif %}</p>
    </div>
    <div class="rk-row">
      <a href="{% url 'import' importer.kind %}" class="rk-button">Choose another file</a>
      {% if report.changes %}
        <button type="submit" class="rk-button rk-button-primary">Import {{ report.changes|length|intcomma }} row{{ report.changes|pluralize }}</button>
      {% endif %}
    </div>
  </form>

  <div class="rk-grid">
    <p class="rk-card"><span class="rk-figure">{{ report.created_count|intcomma }}</span> to create</p>
    <p class="rk-card"><span class="rk-figure">{{ report.changed_count|intcomma }}</span> to change</p>
    <p class="rk-card"><span class="rk-figure">{{ report.unchanged_count|intcomma }}</span> unchanged</p>
  </div>

  {% if report.ignored_headings %}
    <p class="rk-notice rk-warning">Not recognised, so not imported: {{ report.ignored_headings|join:", " }}.</p>
  {% endif %}

  {% for warning in report.warnings %}<p class="rk-notice rk-warning">{{ warning }}</p>{% endfor %}
  {% if shown_changes %}
    <div class="rk-table-frame">
      <table class="rk-table">
        <thead><tr><th class="rk-number">Row</th><th>Result</th><th>Record</th><th>Values</th></tr></thead>
        <tbody>
          {% for change in shown_changes %}
            <tr>
              <td class="rk-number">{{ change.row_number }}</td>
              <td><span class="rk-chip {{ change.is_new|yesno:'rk-success,rk-warning' }}">{{ change.is_new|yesno:"New,Changed" }}</span></td>
              <th scope="row" class="rk-label-cell">{{ change.label }}</th>
              <td>{% include "backoffice/field_changes.html" with fields=change.fields has_old_values=change.is_update %}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    {% if shown_changes|length < report.changes|length %}
      <p class="rk-muted">The first {{ shown_changes|length }} of {{ report.changes|length|intcomma }} rows are shown, with changed rows first.</p>
    {% endif %}
  {% endif %}
{% endblock %}
