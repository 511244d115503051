{% extends "backoffice/page.html" %}
{% load humanize %}

{% block page %}
  <p>Bring in your own CSV or Excel files, in this order. You see a preview first, and a file is imported whole or not at all.</p>
  <div class="rk-grid rk-grid-wide">
    {% for importer in importers %}
      <a href="{% url 'import' importer.kind %}" class="rk-card rk-item">
        <span class="material-symbols-outlined rk-icon rk-accent" aria-hidden="true">{{ importer.icon }}</span>
        <span><span class="rk-heading">{{ importer.title }}</span><br>{{ importer.description }}</span>
      </a>
    {% endfor %}
  </div>
  {% if runs %}
    <h2 class="rk-heading">Recent imports</h2>
    <div class="rk-table-frame">
      <table class="rk-table">
        <thead><tr><th>When</th><th>Who</th><th>What</th><th>File</th><th class="rk-number">Created</th><th class="rk-number">Changed</th></tr></thead>
        <tbody>
          {% for run, kind_title in runs %}
            <tr>
              <td>{{ run.created_at }}</td>
              <td>{{ run.actor|default:"Command line" }}</td>
              <td>{{ kind_title }}</td>
              <td>{{ run.file_name }}</td>
              <td class="rk-number">{{ run.created_count|intcomma }}</td>
              <td class="rk-number">{{ run.changed_count|intcomma }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% endif %}
{% endblock %}
