import { BACK_OFFICE_PATH } from '@laneworth/core/admin';
import { formatInteger } from '@laneworth/core/format';
import { useMutation } from '@tanstack/react-query';
import {
  CircleDollarSign,
  FolderInput,
  LayoutDashboard,
  LogOut,
  type LucideIcon,
  ScrollText,
  Users,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import { useRegistrations } from '../../api/registrations';
import { signOut } from '../../api/session';
import { useToast } from '../ui/Toast';
import { Mark } from './Mark';

interface NavItemProps {
  to: string;
  label: string;
  icon: LucideIcon;
  count?: number;
}

function NavItem({ to, label, icon: Icon, count = 0 }: NavItemProps): ReactNode {
  return (
    <NavLink to={to} className="nav-item">
      <Icon size={20} />
      {label}
      {count > 0 && <span className="nav-count">{formatInteger(count)}</span>}
    </NavLink>
  );
}

export function Sidebar({ email }: { email: string }): ReactNode {
  const pendingCount = useRegistrations({ status: 'pending' }).data?.totalCount;
  const showToast = useToast();
  const signOutMutation = useMutation({
    mutationFn: signOut,
    // A page load also clears the cached data.
    onSuccess: () => window.location.assign(BACK_OFFICE_PATH),
    onError: ({ message }) => showToast({ tone: 'bad', title: 'Sign-out failed', message }),
  });

  return (
    <aside className="sidebar">
      <div className="brand">
        <Mark size={40} />
        <div>
          <strong>Laneworth</strong>
          <p className="caption">Back office</p>
        </div>
      </div>
      <nav aria-label="Sections">
        <NavItem to="/" label="Overview" icon={LayoutDashboard} />
        <NavItem to="/registrations" label="Registrations" icon={Users} count={pendingCount} />
        <NavItem to="/values" label="Values" icon={CircleDollarSign} />
        <NavItem to="/imports" label="Imports" icon={FolderInput} />
        <NavItem to="/audit-log" label="Audit log" icon={ScrollText} />
      </nav>
      <div className="account">
        <p className="caption">{email}</p>
        <button type="button" className="nav-item" onClick={() => signOutMutation.mutate()}>
          <LogOut size={20} />
          Sign out
        </button>
      </div>
    </aside>
  );
}
