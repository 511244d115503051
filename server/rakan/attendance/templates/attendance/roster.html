{% extends "attendance/page.html" %}
{% load humanize %}

{% block actions %}
  <a href="{% url 'import' 'shifts' %}" class="rk-button">Import</a>
  <button type="submit" form="roster" formaction="{% url 'roster-clear' %}" class="rk-button"{% if not rows %} disabled{% endif %}>Remove shifts</button>
  <button type="submit" form="roster" formaction="{% url 'roster-copy' %}" class="rk-button"{% if not rows %} disabled{% endif %}>Copy week</button>
  <button type="submit" form="roster" formaction="{% url 'roster-pattern' %}" class="rk-button rk-button-primary"{% if not rows %} disabled{% endif %}>Assign pattern</button>
{% endblock %}

{% block page %}
  <div class="rk-row rk-spread attendance-toolbar">
    <form method="get" class="rk-filters">
      {% for field in filters.visible_fields %}{% include "unfold/helpers/field.html" %}{% endfor %}
      {{ filters.week }}
      <button type="submit" class="rk-button">Filter</button>
    </form>
    <nav class="rk-row" aria-label="Week">
      <a href="{% querystring week=None %}" class="rk-button">This week</a>
      <a href="{% querystring week=previous_week %}" class="rk-button attendance-step" aria-label="Previous week"><span class="material-symbols-outlined" aria-hidden="true">chevron_left</span></a>
      <h2 class="rk-heading attendance-period">{{ dates.0|date:"j M" }} – {{ dates.6|date:"j M Y" }}</h2>
      <a href="{% querystring week=next_week %}" class="rk-button attendance-step" aria-label="Next week"><span class="material-symbols-outlined" aria-hidden="true">chevron_right</span></a>
    </nav>
  </div>

  {% if rows %}
    <form method="get" id="roster" class="rk-stack">
      {{ filters.search.as_hidden }}{{ filters.dept.as_hidden }}{{ filters.site.as_hidden }}{{ filters.week }}
      <p class="rk-muted">The buttons above apply to the people you tick, or to everyone in the filter when nobody is ticked.</p>
      <div class="rk-table-frame">
        <table class="rk-table roster-grid">
          <thead>
            <tr>
              <th class="roster-name">{{ employee_page.paginator.count|intcomma }} {{ employee_page.paginator.count|pluralize:"person,people" }}</th>
              {% for day in dates %}<th{% if day == today %} aria-current="date"{% endif %}>{{ day|date:"D j" }}</th>{% endfor %}
            </tr>
          </thead>
          <tbody>
            {% for row in rows %}
              <tr>
                <th scope="row">
                  <label class="roster-person">
                    <input type="checkbox" name="employee" value="{{ row.employee.id }}" aria-label="{{ row.employee.name }}">
                    <span>{{ row.employee.name }}<small>{{ row.employee.dept }} · {{ row.week_duration }}</small></span>
                  </label>
                </th>
                {% for cell in row.cells %}<td>{% include "attendance/roster_cell.html" %}</td>{% endfor %}
              </tr>
            {% endfor %}
          </tbody>
        </table>
      </div>
    </form>
    {% include "attendance/pagination.html" %}
  {% else %}
    <div class="rk-card rk-empty">
      <span class="material-symbols-outlined" aria-hidden="true">group</span>
      <h2>Nobody matches the filters</h2>
      <a href="{% url 'roster' %}" class="rk-button">Clear the filters</a>
    </div>
  {% endif %}
{% endblock %}
