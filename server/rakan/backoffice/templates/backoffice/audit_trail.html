{% extends "backoffice/page.html" %}

{% block page %}
  {% if form.record.value %}
    <p>The history of one record. <a href="{% url 'audit-trail' %}" class="rk-link">Show all changes</a></p>
  {% else %}
    <form method="get" class="rk-filters">
      {% for field in form.visible_fields %}{% include "unfold/helpers/field.html" %}{% endfor %}
      <button type="submit" class="rk-button">Search</button>
    </form>
  {% endif %}

  {% if entries %}
    <div class="rk-table-frame">
      <table class="rk-table">
        <thead><tr><th>When</th><th>Who</th><th>Record</th><th>What changed</th></tr></thead>
        <tbody>
          {% for entry in entries %}
            <tr>
              <td class="rk-nowrap">{{ entry.at }}</td>
              <td class="rk-nowrap">{{ entry.actor|default:"System" }}</td>
              <td class="rk-label-cell"><span class="rk-strong">{{ entry.record_label }}</span><br>{{ entry.kind_label }} {{ entry.action|lower }}</td>
              <td class="rk-wide">
                {% include "backoffice/field_changes.html" with fields=entry.fields has_old_values=entry.has_old_values %}
                {% if entry.reason %}<span class="rk-chip rk-accent">{{ entry.reason }}</span>{% endif %}
              </td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% else %}
    <div class="rk-card rk-empty">
      <span class="material-symbols-outlined" aria-hidden="true">history</span>
      <h2>No changes found</h2>
      <p>Changes to employees, sites, shifts, leave balances and settings appear here.</p>
    </div>
  {% endif %}

  <nav class="rk-row" aria-label="Pages">
    {% if previous_page %}<a href="{% querystring page=previous_page %}" class="rk-button">Newer</a>{% endif %}
    {% if next_page %}<a href="{% querystring page=next_page %}" class="rk-button">Older</a>{% endif %}
  </nav>
{% endblock %}
