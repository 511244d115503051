{% load humanize %}
{% if items.is_final %}
  <p class="rk-notice rk-success">Nothing is open. This month is ready for payroll.</p>
{% else %}
  <section class="rk-card rk-stack">
    <div>
      <h2 class="rk-heading">Still open</h2>
      <p>These can change the figures after you download them.</p>
    </div>
    {% if items.first_unsettled_date %}
      <p class="rk-notice rk-warning">Days from {{ items.first_unsettled_date|date:"j F" }} are not final. A phone that was offline can send its clock events up to 24 hours late.</p>
    {% endif %}
    {% if missing_clock_outs or pending_corrections or pending_leave_requests %}
      <div class="rk-table-frame rk-scroll" tabindex="0" role="region" aria-label="Open items">
        <table class="rk-table">
          <thead><tr><th>What</th><th>Employee</th><th>Date</th><th>Detail</th><th>Next step</th></tr></thead>
          <tbody>
            {% for employee, session, correction_url in missing_clock_outs %}
              <tr>
                <td><span class="rk-chip rk-danger">Missing clock-out</span></td>
                <th scope="row">{{ employee }}</th>
                <td>{{ session.date|date:"D j M" }}</td>
                <td>In at {{ session.period.start_at|time:"H:i" }}, counted as 0 hours</td>
                <td><a href="{{ correction_url }}" class="rk-link">File a correction</a></td>
              </tr>
            {% endfor %}
            {% for correction in pending_corrections %}
              <tr>
                <td><span class="rk-chip rk-warning">Correction waiting</span></td>
                <th scope="row">{{ correction.employee }}</th>
                <td>{{ correction.date|date:"D j M" }}</td>
                <td>{{ correction.start_at|time:"H:i" }} to {{ correction.end_at|time:"H:i" }}</td>
                <td><a href="{% url 'admin:attendance_attendancecorrection_change' correction.id %}" class="rk-link">Decide</a></td>
              </tr>
            {% endfor %}
            {% for leave_request in pending_leave_requests %}
              <tr>
                <td><span class="rk-chip rk-info">Leave waiting</span></td>
                <th scope="row">{{ leave_request.employee }}</th>
                <td>{{ leave_request.start|date:"D j M" }}{% if leave_request.end != leave_request.start %} to {{ leave_request.end|date:"D j M" }}{% endif %}</td>
                <td>{{ leave_request.leave_type }}</td>
                <td><a href="{% url 'admin:leave_leaverequest_change' leave_request.id %}" class="rk-link">Decide</a></td>
              </tr>
            {% endfor %}
          </tbody>
        </table>
      </div>
      {% if hidden_count %}
        <p class="rk-muted">{{ hidden_count|intcomma }} more will be listed as you clear these.</p>
      {% endif %}
    {% endif %}
  </section>
{% endif %}
