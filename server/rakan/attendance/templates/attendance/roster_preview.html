{% extends "attendance/page.html" %}
{% load humanize %}

{% block page %}
  <form method="post" class="rk-row rk-spread" data-busy>
    {% csrf_token %}
    {% for field in form %}{{ field.as_hidden }}{% endfor %}
    <div>
      <h2 class="rk-heading">Preview for {{ employee_names }}</h2>
      <p>{% if plan.new_shifts %}Nothing is saved yet. Each person gets one notification.{% else %}There is nothing to add.{% endif %}</p>
    </div>
    <div class="rk-row">
      <button type="submit" name="step" value="edit" class="rk-button">Change</button>
      {% if plan.new_shifts %}
        <button type="submit" name="step" value="save" class="rk-button rk-button-primary">Add {{ plan.new_shifts|length|intcomma }} shift{{ plan.new_shifts|pluralize }}</button>
      {% endif %}
    </div>
  </form>

  <div class="rk-grid">
    <p class="rk-card"><span class="rk-figure">{{ plan.new_shifts|length|intcomma }}</span> to add</p>
    <p class="rk-card"><span class="rk-figure">{{ plan.conflicts|length|intcomma }}</span> in conflict</p>
    <p class="rk-card"><span class="rk-figure">{{ plan.existing_count|intcomma }}</span> already rostered</p>
    <p class="rk-card"><span class="rk-figure">{{ plan.holiday_count|intcomma }}</span> skipped on holidays</p>
  </div>

  {% if time_counts %}
    <p class="rk-row">{% for times, count in time_counts %}<span class="rk-chip rk-accent">{{ times }} × {{ count|intcomma }}</span>{% endfor %}</p>
  {% endif %}
  {% if past_shift_count %}
    <p class="rk-notice rk-warning">{{ past_shift_count|intcomma }} of these shifts {{ past_shift_count|pluralize:"is,are" }} in the past. Without a clock-in, a past shift counts as an absence.</p>
  {% endif %}
  {% if plan.extra_shift_count %}
    <p class="rk-notice rk-warning">{{ plan.extra_shift_count|intcomma }} of these shifts {{ plan.extra_shift_count|pluralize:"falls,fall" }} on a day when the person already has another shift. Both will apply. To replace shifts, remove the old ones first.</p>
  {% endif %}
  {% if later_joiner_names %}
    <p class="rk-notice rk-warning">Dates before their join date are left out for: {{ later_joiner_names }}.</p>
  {% endif %}
  {% if names_without_site %}
    <p class="rk-notice rk-warning">Left out because they have no home site: {{ names_without_site }}. Choose a site for the pattern to include them.</p>
  {% endif %}

  {% if shown_conflicts %}
    <h2 class="rk-heading">Conflicts, which will not be added</h2>
    <div class="rk-table-frame">
      <table class="rk-table">
        <thead><tr><th>Employee</th><th>Date</th><th>New shift</th><th>Conflict</th></tr></thead>
        <tbody>
          {% for conflict in shown_conflicts %}
            <tr>
              <th scope="row">{{ conflict.shift.employee }}</th>
              <td>{{ conflict.shift.date|date:"D j M Y" }}</td>
              <td>{{ conflict.shift.start|time:"H:i" }} to {{ conflict.shift.end|time:"H:i" }}</td>
              <td>{{ conflict.message }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    {% if shown_conflicts|length < plan.conflicts|length %}<p class="rk-muted">The first {{ shown_conflicts|length }} are shown.</p>{% endif %}
  {% endif %}
{% endblock %}
