{% extends "backoffice/page.html" %}

{% block actions %}
  <a href="{% url 'import' 'leave_balances' %}" class="rk-button"><span class="material-symbols-outlined" aria-hidden="true">upload_file</span>Import</a>
  <a href="{% url 'admin:leave_leavebalance_export' %}{% querystring page=None %}" class="rk-button" data-download><span class="material-symbols-outlined" aria-hidden="true">download</span>Export</a>
  <a href="{% url 'admin:leave_leavebalance_carry_forward' %}" class="rk-button rk-button-primary">Carry forward</a>
{% endblock %}

{% block page %}
  <form method="get" class="rk-filters" novalidate>
    {% include "backoffice/form_fields.html" %}
    <button type="submit" class="rk-button">Show</button>
  </form>

  {% if balances %}
    <div class="rk-table-frame">
      <table class="rk-table">
        <thead>
          <tr>
            <th>Employee</th><th>Leave type</th>
            <th class="rk-number">Entitlement</th><th class="rk-number">Carried in</th><th class="rk-number">Carried out</th>
            <th class="rk-number">Taken</th><th class="rk-number">Pending</th><th class="rk-number">Left</th><th aria-label="Actions"></th>
          </tr>
        </thead>
        <tbody>
          {% for balance in balances %}
            <tr>
              <th scope="row">{{ balance.employee.name }} <span class="rk-muted">{{ balance.employee.employee_number }}</span></th>
              <td>{{ balance.leave_type }}</td>
              <td class="rk-number">{{ balance.base_entitled|floatformat }}</td>
              <td class="rk-number">{{ balance.carried_in|floatformat }}</td>
              <td class="rk-number">{{ balance.carried_out|floatformat }}</td>
              <td class="rk-number">{{ balance.taken|floatformat }}</td>
              <td class="rk-number">{{ balance.pending|floatformat }}</td>
              <td class="rk-number"><span class="{% if balance.remaining < 0 %}rk-chip rk-danger{% else %}rk-strong{% endif %}">{{ balance.remaining|floatformat }}</span></td>
              <td class="rk-number"><a class="rk-link" href="{% url 'admin:leave_leavebalance_edit' balance.employee.id balance.leave_type.id balance.year %}" aria-label="Change {{ balance.leave_type }} of {{ balance.employee.name }}">Change</a></td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    {% if page.has_other_pages %}
      <nav class="rk-row" aria-label="Pages">
        {% if page.has_previous %}<a class="rk-button" href="{% querystring page=page.previous_page_number %}">Previous</a>{% endif %}
        <span class="rk-muted">Page {{ page.number }} of {{ page.paginator.num_pages }}</span>
        {% if page.has_next %}<a class="rk-button" href="{% querystring page=page.next_page_number %}">Next</a>{% endif %}
      </nav>
    {% endif %}
  {% elif form.is_valid %}
    <div class="rk-card rk-empty">
      <span class="material-symbols-outlined" aria-hidden="true">person_search</span>
      <h2>No balances match</h2>
      <a href="?" class="rk-button">Clear the search</a>
    </div>
  {% endif %}
{% endblock %}
