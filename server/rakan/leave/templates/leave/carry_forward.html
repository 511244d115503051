{% extends "backoffice/confirmation.html" %}

{% block page %}
  <form method="get" class="rk-filters" novalidate>
    {% include "backoffice/form_fields.html" with form=year_form %}
    <button type="submit" class="rk-button">Preview</button>
  </form>
  {% if plan %}
    {{ block.super }}
  {% else %}
    <div class="rk-card rk-empty">
      <span class="material-symbols-outlined" aria-hidden="true">event_repeat</span>
      <h2>Nothing to carry forward</h2>
      <p>Days are carried only for a leave type that has a figure under “Most days to carry forward”.</p>
      <p>For a year before you used Rakan, first import that year's balances with the days taken.</p>
      <div class="rk-row">
        <a href="{% url 'admin:leave_leavetype_changelist' %}" class="rk-button">Open leave types</a>
        <a href="{% url 'import' 'leave_balances' %}" class="rk-button">Import balances</a>
      </div>
    </div>
  {% endif %}
{% endblock %}

{% block width %}{% endblock %}

{% block details %}
  <div class="rk-table-frame rk-scroll" tabindex="0" role="region" aria-label="Preview">
    <table class="rk-table">
      <thead>
        <tr>
          <th>Employee</th><th>Leave type</th><th class="rk-number">Unused</th>
          <th class="rk-number">To carry</th><th class="rk-number">Not carried</th><th class="rk-number">Carried earlier</th>
        </tr>
      </thead>
      <tbody>
        {% for item in plan %}
          <tr>
            <th scope="row">{{ item.balance.employee.name }}</th>
            <td>{{ item.balance.leave_type }}</td>
            <td class="rk-number">{{ item.unused_days|floatformat }}</td>
            <td class="rk-number rk-strong">{{ item.carried_days|floatformat }}</td>
            <td class="rk-number">{{ item.forfeited_days|floatformat }}</td>
            <td class="rk-number">{{ item.balance.carried_out|floatformat }}</td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% endblock %}
