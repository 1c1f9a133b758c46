# Prometheus alerting rules. They assume that the scrape job is named `family-account`.
# docs/operations.md says what to do about each alert.
groups:
  - name: family-account
    rules:
      - alert: ServerDown
        expr: up{job="family-account"} == 0 or absent(up{job="family-account"})
        for: 2m
        labels: { severity: page }
        annotations: { summary: A server is not answering. }

      - alert: DatabaseUnreachable
        expr: up{job="family-account"} == 1 unless on (job, instance) operator_queue_length
        for: 2m
        labels: { severity: page }
        annotations: { summary: A server cannot read from PostgreSQL. }

      - alert: CardDecisionsFailing
        expr: >-
          sum(rate(http_request_duration_seconds_count{route="POST /webhooks/authorizations",status!="200"}[5m]))
          > 0.01 * sum(rate(http_request_duration_seconds_count{route="POST /webhooks/authorizations"}[5m]))
        for: 5m
        labels: { severity: page }
        annotations: { summary: More than 1% of card purchases get no decision. }

      - alert: RequestsFailing
        expr: >-
          sum(rate(http_request_duration_seconds_count{job="family-account",status=~"5.."}[5m]))
          > 0.01 * sum(rate(http_request_duration_seconds_count{job="family-account"}[5m]))
        for: 10m
        labels: { severity: page }
        annotations: { summary: More than 1% of requests end in a server error. }

      - alert: PartnerEventUnapplied
        expr: max(oldest_unfinished_seconds{kind="partner_event"}) > 15 * 60
        labels: { severity: page }
        annotations: { summary: A partner's event has been unapplied for 15 minutes. }

      - alert: TransferOpenTooLong
        expr: max(oldest_unfinished_seconds{kind="transfer"}) > 4 * 24 * 60 * 60
        labels: { severity: ticket }
        annotations: { summary: A transfer has been open for four days. }

      - alert: UrgentCase
        expr: max(operator_queue_length{queue="urgent_cases"}) > 0
        labels: { severity: page }
        annotations: { summary: Someone has asked for urgent help. }

      - alert: TransferHeld
        expr: max(operator_queue_length{queue="held_transfers"}) > 0
        labels: { severity: page }
        annotations: { summary: A send is held because it shows signs of a takeover. }

      - alert: TransferLacksCash
        expr: max(operator_queue_length{queue="unfunded_transfers"}) > 0
        labels: { severity: page }
        annotations:
          { summary: A transfer is delayed because there is too little cash at the partner. }

      - alert: IssuerFundingLow
        expr: min(funding_days_left{account="issuer"}) < 5
        for: 15m
        labels: { severity: page }
        annotations: { summary: Our cash at the card issuer will run out within five days. }

      - alert: PlatformFundingLow
        expr: min(funding_days_left{account="platform"}) < 45
        for: 1h
        labels: { severity: ticket }
        annotations: { summary: The platform's cash may not cover the next payment of rewards. }

      - alert: PartnerNeedsOperator
        expr: max(operator_queue_length{queue="partner_problems"}) > 0
        labels: { severity: page }
        annotations: { summary: 'A partner has given an error that only an operator can fix.' }

      - alert: BooksDifferFromPartner
        expr: max(operator_queue_length{queue="differences"}) > 0
        for: 1h
        labels: { severity: ticket }
        annotations: { summary: Reconciliation found a difference that it could not repair. }

      - alert: AuditFailed
        expr: max(operator_queue_length{queue="audit_faults"}) > 0
        labels: { severity: page }
        annotations: { summary: The daily audit found a fault in the books. }

      - alert: DailyTaskOverdue
        expr: max(oldest_unfinished_seconds{kind="daily_task"}) > 27 * 60 * 60
        for: 1h
        labels: { severity: ticket }
        annotations:
          { summary: Reconciliation or another daily task has not finished for over a day. }

      - alert: JobsFailing
        expr: max(operator_queue_length{queue="failing_jobs"}) > 0
        for: 30m
        labels: { severity: ticket }
        annotations: { summary: Emails or push notifications keep failing. }

      - alert: MoneyWaitsForOperator
        expr: >-
          max by (queue) (operator_queue_length{queue=~"proposed_credits|double_credits|held_deposits|stuck_deposits|late_payouts|stuck_settlements|proposed_adjustments|stuck_customer_updates|stuck_cards"}) > 0
        for: 1h
        labels: { severity: ticket }
        annotations: { summary: 'The {{ $labels.queue }} queue has had work for an hour.' }
